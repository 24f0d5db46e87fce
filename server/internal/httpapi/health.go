package httpapi

import (
	"context"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/httpapi/generated"
)

var (
	errDatabaseUnavailable = apperror.New(apperror.KindUnavailable, "database_unavailable", "The server can't reach its database.")
	healthy                = generated.HealthJSONResponse{Status: "ok"}
)

func (h *handlers) GetHealth(context.Context, generated.GetHealthRequestObject) (generated.GetHealthResponseObject, error) {
	return generated.GetHealth200JSONResponse{HealthJSONResponse: healthy}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ generated.GetReadinessRequestObject) (generated.GetReadinessResponseObject, error) {
	if h.db.Pool().PingContext(ctx) != nil {
		return nil, errDatabaseUnavailable
	}
	return generated.GetReadiness200JSONResponse{HealthJSONResponse: healthy}, nil
}
