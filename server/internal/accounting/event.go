package accounting

import (
	"time"

	"github.com/google/uuid"

	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
)

// event is the body of a request. docs/accounting.md describes it for receivers.
type event struct {
	ID        uuid.UUID `json:"id"`
	Type      string    `json:"type"`
	Timestamp time.Time `json:"timestamp"`
	Data      any       `json:"data"`
}

type entryData struct {
	ID             uuid.UUID               `json:"id"`
	OrganizationID uuid.UUID               `json:"organizationId"`
	Date           string                  `json:"date"`
	SourceType     model.JournalSourceType `json:"sourceType"`
	SourceID       uuid.UUID               `json:"sourceId"`
	Description    string                  `json:"description"`
	Locations      []locationData          `json:"locations"`
	Currency       money.Currency          `json:"currency"`
	Total          string                  `json:"total"`
	Lines          []model.JournalLine     `json:"lines"`
}

type locationData struct {
	ID   uuid.UUID `json:"id"`
	Name string    `json:"name"`
}

type testData struct {
	OrganizationID uuid.UUID `json:"organizationId"`
}

func buildEntryEvent(organization *model.Organization, entry leasedEntry) (event, error) {
	date, err := calendar.GetDate(entry.CreatedAt, organization.TimeZone)
	if err != nil {
		return event{}, err
	}
	return event{ID: entry.ID, Type: "journal_entry.created", Timestamp: entry.CreatedAt.UTC(), Data: entryData{
		ID: entry.ID, OrganizationID: entry.OrgID, Date: date.Format(time.DateOnly),
		SourceType: entry.SourceType, SourceID: entry.SourceID, Description: entry.Description, Locations: entry.Locations,
		Currency: organization.Currency, Total: organization.Currency.FormatAmount(entry.SumDebits()), Lines: entry.Lines,
	}}, nil
}

func buildTestEvent(orgID uuid.UUID, now time.Time) event {
	return event{ID: model.NewID(), Type: "connection.test", Timestamp: now, Data: testData{OrganizationID: orgID}}
}
