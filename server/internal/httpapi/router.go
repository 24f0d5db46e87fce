// Package httpapi serves the OpenAPI contract over HTTP. Gin and the generated types stay inside it.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/idempotency"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/team"
)

// Options holds what the handlers depend on.
type Options struct {
	Database    *database.Database
	Accounts    *account.Service
	Accounting  *accounting.Service
	Invitations team.Invitations
	Mail        *mail.Outbox
	Keyring     *encryption.Keyring
	Logger      *slog.Logger
	// TrustedProxies lists the addresses and networks whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// AllowedOrigins lists the web origins that may call the API, or "*" for all. The native app needs none.
	AllowedOrigins []string
}

// handlers implements generated.StrictServerInterface, one file per feature.
type handlers struct {
	db          *database.Database
	accounts    *account.Service
	accounting  *accounting.Service
	invitations team.Invitations
	keyring     *encryption.Keyring
	mail        *mail.Outbox
}

// NewRouter returns the handler of the whole API.
func NewRouter(options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies %v: %w", options.TrustedProxies, err)
	}
	if len(options.AllowedOrigins) > 0 {
		engine.Use(newCORSMiddleware(options.AllowedOrigins))
	}
	engine.Use(renderErrors(options.Logger), gin.CustomRecoveryWithWriter(nil, abortWithPanic))
	engine.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.ErrNotFound) })

	// The order matters: nothing is read or parsed for a caller who may not call the operation.
	routes := engine.Group("",
		resolveOperation(operations),
		authorizeRequest(options.Accounts),
		readBody,
		validateRequest,
		limitGuesses(options.Database),
		applyIdempotencyKey(idempotency.Store{Database: options.Database, Keyring: options.Keyring}),
	)
	registerHandlers(routes, &handlers{db: options.Database, accounts: options.Accounts, accounting: options.Accounting, invitations: options.Invitations, keyring: options.Keyring, mail: options.Mail})
	return engine, nil
}

func registerHandlers(routes gin.IRouter, implementation generated.StrictServerInterface) {
	rejectMalformed := func(c *gin.Context, _ error) { abortWithError(c, errMalformedRequest) }
	server := generated.NewStrictHandlerWithOptions(implementation, []generated.StrictMiddlewareFunc{copyContext},
		generated.StrictGinServerOptions{
			RequestErrorHandlerFunc:  rejectMalformed,
			HandlerErrorFunc:         abortWithError,
			ResponseErrorHandlerFunc: abortWithError,
		})
	generated.RegisterHandlersWithOptions(routes, server, generated.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { rejectMalformed(c, err) },
	})
}

// copyContext hands each handler a copy, because Gin reuses its context while database/sql may still read it.
func copyContext(next generated.StrictHandlerFunc, _ string) generated.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func newCORSMiddleware(allowedOrigins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins: allowedOrigins,
		AllowMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders: []string{"Authorization", "Content-Type", idempotencyKeyHeader},
		MaxAge:       time.Hour,
	})
}
