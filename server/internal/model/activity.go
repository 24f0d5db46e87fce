package model

import (
	"time"

	"github.com/google/uuid"
)

// EntityType is the kind of thing that an activity entry is about.
type EntityType string

// The entity types.
const (
	EntityStockLevel    EntityType = "stock_level"
	EntityAlert         EntityType = "alert"
	EntityProduct       EntityType = "product"
	EntityCategory      EntityType = "category"
	EntityImport        EntityType = "import"
	EntityLocation      EntityType = "location"
	EntityOrganization  EntityType = "organization"
	EntityMember        EntityType = "member"
	EntityInvitation    EntityType = "invitation"
	EntityVendor        EntityType = "vendor"
	EntityPurchaseOrder EntityType = "purchase_order"
	EntityTransfer      EntityType = "transfer"
	EntityJournalEntry  EntityType = "journal_entry"
)

// Fields holds an entity's values under their names in the API.
type Fields map[string]any

// ActivityEntry is one immutable record of who changed what, when and why.
type ActivityEntry struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	MemberID uuid.UUID
	// LocationIDs names the locations whose members may see the entry.
	LocationIDs UUIDArray `gorm:"column:location_ids"`
	EntityType  EntityType
	EntityID    string
	EntityName  string
	Action      string
	Before      Fields `gorm:"serializer:json"`
	After       Fields `gorm:"serializer:json"`
	Reason      string
	Note        string
	// IsDetail marks one entity's part in an action that has an entry of its own, such as an import.
	IsDetail bool
	At       time.Time
}
