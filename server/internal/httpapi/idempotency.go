package httpapi

import (
	"bytes"
	"context"
	"mime"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"

	"parwell.app/server/internal/idempotency"
)

const (
	idempotencyKeyHeader    = "Idempotency-Key"
	maxIdempotencyKeyLength = 128
)

var errIdempotencyKeyTooLong = errMalformedRequest.WithMessage("The Idempotency-Key header can have at most 128 characters.")

// applyIdempotencyKey runs an authenticated write that has a key at most once.
// The handler joins the transaction through its context, and its response is sent only after the commit.
func applyIdempotencyKey(store idempotency.Store) gin.HandlerFunc {
	return func(c *gin.Context) {
		key := c.GetHeader(idempotencyKeyHeader)
		_, isAuthenticated := c.Get(actorKey)
		if key == "" || c.Request.Method == http.MethodGet || !isAuthenticated {
			return
		}
		// This operation stores nothing, and a transaction would hold a connection while it waits for the endpoint.
		if getRoute(c).Operation.OperationID == "testAccountingConnection" {
			return
		}
		if len(key) > maxIdempotencyKeyLength {
			abortWithError(c, errIdempotencyKeyTooLong)
			return
		}
		request := idempotency.Request{UserID: getActor(c).UserID, Key: key, Content: describeRequest(c)}
		response, err := store.RunOnce(c.Request.Context(), request, func(ctx context.Context) (idempotency.Response, error) {
			return captureResponse(ctx, c)
		})
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Data(response.Status, gin.MIMEJSON, response.Body)
		c.Abort()
	}
}

// describeRequest leaves out a multipart boundary, which a client picks at random for each attempt.
func describeRequest(c *gin.Context) []byte {
	body := getBody(c)
	if _, parameters, err := mime.ParseMediaType(c.GetHeader("Content-Type")); err == nil && parameters["boundary"] != "" {
		body = bytes.ReplaceAll(body, []byte(parameters["boundary"]), nil)
	}
	return slices.Concat([]byte(c.Request.Method+" "+c.Request.URL.Path+"\n"), body)
}

func captureResponse(ctx context.Context, c *gin.Context) (idempotency.Response, error) {
	buffer := &bufferedWriter{ResponseWriter: c.Writer}
	c.Writer, c.Request = buffer, c.Request.WithContext(ctx)
	defer func() { c.Writer = buffer.ResponseWriter }()
	c.Next()
	if failure := c.Errors.Last(); failure != nil {
		return idempotency.Response{}, failure.Err
	}
	return idempotency.Response{Status: buffer.Status(), Body: buffer.body.Bytes()}, nil
}

// bufferedWriter holds the body back. Gin itself holds the status back until the first write.
type bufferedWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferedWriter) Write(data []byte) (int, error) {
	return w.body.Write(data)
}
