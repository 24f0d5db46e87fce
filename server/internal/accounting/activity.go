package accounting

import (
	"fmt"
	"net/url"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// appendConnectionActivity logs a change of connection, and nothing when before equals after.
func appendConnectionActivity(tx *database.Transaction, actor authorization.Actor, organization *model.Organization, before, after *Connection) error {
	beforeFields, err := describeConnection(before)
	if err != nil {
		return err
	}
	afterFields, err := describeConnection(after)
	if err != nil {
		return err
	}
	entry := model.ActivityEntry{EntityType: model.EntityOrganization, EntityID: organization.ID.String(), EntityName: organization.Name}
	switch {
	case !before.IsConnected():
		entry.Action, entry.After = "accounting_connected", afterFields
	case !after.IsConnected():
		entry.Action, entry.Before = "accounting_disconnected", beforeFields
	default:
		entry.Action = "accounting_updated"
		entry.Before, entry.After = activity.DiffFields(beforeFields, afterFields)
		if before.Endpoint != after.Endpoint {
			// A new path on the same host is a change too.
			entry.After["endpointHost"] = afterFields["endpointHost"]
		}
		if len(entry.After) == 0 {
			return nil
		}
	}
	return activity.AppendEntry(tx, actor, entry)
}

// describeConnection keeps only the endpoint's host, since its path or query may hold a token.
func describeConnection(connection *Connection) (model.Fields, error) {
	if !connection.IsConnected() {
		return nil, nil
	}
	endpoint, err := url.Parse(connection.Endpoint)
	if err != nil {
		return nil, fmt.Errorf("parse stored endpoint: %w", errMalformedEndpoint)
	}
	codes := connection.AccountCodes
	return model.Fields{
		"endpointHost": endpoint.Hostname(),
		"inventory":    codes.Inventory, "cogs": codes.COGS, "shrinkage": codes.Shrinkage, "payable": codes.Payable,
	}, nil
}
