package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/authorization"
)

const (
	actorKey         = "actor"
	clientAddressKey = "clientAddress"
)

// authorizeRequest resolves the bearer token to an actor and applies the operation's rule.
func authorizeRequest(accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		operationID := getRoute(c).Operation.OperationID
		if authorization.IsPublic(operationID) {
			c.Set(clientAddressKey, c.ClientIP())
			return
		}
		actor, err := accounts.Authenticate(c.Request.Context(), getBearerToken(c))
		if err == nil {
			err = authorization.Authorize(actor, operationID)
		}
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Set(actorKey, actor)
	}
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getActor returns the caller of an authenticated operation.
func getActor(ctx context.Context) authorization.Actor {
	actor, _ := ctx.Value(actorKey).(authorization.Actor)
	return actor
}

// getClientAddress returns the network address of the caller of a public operation.
func getClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey).(string)
	return address
}
