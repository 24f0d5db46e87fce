package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"parwell.app/server/internal/apperror"
)

const (
	bodyKey = "body"

	maxJSONBytes = 1 << 20
	// maxUploadBytes leaves room for the multipart framing around a 20 MB file.
	maxUploadBytes = 21 << 20
)

var (
	errBodyTooLarge   = apperror.New(apperror.KindTooLarge, "request_too_large", "This request is larger than the 1 MB limit.")
	errUploadTooLarge = errBodyTooLarge.WithMessage("This file is larger than the 20 MB limit.")
)

// readBody buffers the body, so that a slow client never holds a database connection.
func readBody(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	limit, errTooLarge := int64(maxJSONBytes), errBodyTooLarge
	if acceptsUpload(c) {
		limit, errTooLarge = maxUploadBytes, errUploadTooLarge
	}
	if c.Request.ContentLength > limit {
		abortWithError(c, errTooLarge)
		return
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, limit))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		abortWithError(c, errTooLarge)
		return
	}
	if err != nil {
		abortWithError(c, errMalformedRequest)
		return
	}
	c.Set(bodyKey, body)
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}

func getBody(c *gin.Context) []byte {
	body, _ := c.Value(bodyKey).([]byte)
	return body
}

func acceptsUpload(c *gin.Context) bool {
	requestBody := getRoute(c).Operation.RequestBody
	return requestBody != nil && requestBody.Value.Content[gin.MIMEMultipartPOSTForm] != nil
}
