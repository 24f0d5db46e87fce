package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/httpapi/generated"
)

var (
	errMalformedRequest = apperror.New(apperror.KindMalformed, "malformed_request", "The server couldn't read this request.")
	errUnstorableText   = apperror.ErrInvalidInput.WithMessage("Some of this text contains characters that can't be saved.")

	internalErrorBody = generated.Error{Code: "internal", Message: "Something went wrong on our side. Try again."}
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindMalformed:       http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindInvalid:         http.StatusUnprocessableEntity,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

func abortWithPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// renderErrors writes the response of every failed request. The text of an internal error is only logged.
func renderErrors(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx := c.Request.Context()
		c.Header("Cache-Control", "no-store")
		c.Next()
		failure := c.Errors.Last()
		if failure == nil || c.Writer.Written() {
			return
		}
		if database.IsUnstorableText(failure.Err) {
			renderRefusal(c, errUnstorableText)
			return
		}
		if refusal, ok := errors.AsType[*apperror.Error](failure.Err); ok {
			renderRefusal(c, refusal)
			return
		}
		// A client that disconnects cancels its queries, which is not a fault of the server.
		if ctx.Err() == nil {
			logger.ErrorContext(ctx, "request failed", "method", c.Request.Method, "route", c.FullPath(), "error", failure.Err)
		}
		c.JSON(http.StatusInternalServerError, internalErrorBody)
	}
}

func renderRefusal(c *gin.Context, refusal *apperror.Error) {
	if seconds, ok := refusal.Details["retryAfterSeconds"].(int); ok {
		c.Header("Retry-After", strconv.Itoa(seconds))
	}
	c.JSON(statusByKind[refusal.Kind], generated.Error{Code: refusal.Code, Message: refusal.Message, Details: presentFields(refusal.Details)})
}
