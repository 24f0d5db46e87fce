package activity

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/calendar"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

// sharedEntityTypes belong to the whole organization, so every member may see their entries.
var sharedEntityTypes = model.TextArray[model.EntityType]{model.EntityProduct, model.EntityCategory, model.EntityImport, model.EntityVendor}

// teamEntityTypes hold addresses and grants, so only admins and the member concerned may see their entries.
var teamEntityTypes = model.TextArray[model.EntityType]{model.EntityMember, model.EntityInvitation}

// Entry is an activity entry with the names that it refers to.
type Entry struct {
	model.ActivityEntry
	MemberName    string
	LocationNames model.TextArray[string]
}

// Filter narrows ListEntries. A zero field does not filter.
type Filter struct {
	LocationID *uuid.UUID
	MemberID   *uuid.UUID
	EntityType model.EntityType
	Days       calendar.DayRange
}

var entryKeyset = database.NewNewestFirstKeyset("activity_entries.at", "activity_entries.id",
	func(entry Entry) database.TimeCursor { return database.TimeCursor{Time: entry.At, ID: entry.ID} })

// ListEntries returns the entries that actor may see, newest first.
// Detail entries are included only when filtering by entity type.
func ListEntries(ctx context.Context, db *database.Database, actor authorization.Actor, filter Filter, page database.PageRequest) (database.Page[Entry], error) {
	query := db.Query(ctx).Table("activity_entries").
		Select(`activity_entries.*, members.display_name AS member_name,
			ARRAY(SELECT name FROM locations WHERE id = ANY(activity_entries.location_ids) ORDER BY name) AS location_names`).
		Joins("JOIN members ON members.id = activity_entries.member_id").
		Where("activity_entries.org_id = ?", actor.OrgID).
		Scopes(restrictToVisible(actor), filter.Days.Restrict("activity_entries.at", actor.TimeZone))
	if filter.LocationID != nil {
		query = query.Where("? = ANY(activity_entries.location_ids)", *filter.LocationID)
	}
	if filter.MemberID != nil {
		query = query.Where("activity_entries.member_id = ?", *filter.MemberID)
	}
	if filter.EntityType == "" {
		query = query.Where("NOT activity_entries.is_detail")
	} else {
		query = query.Where("activity_entries.entity_type = ?", filter.EntityType)
	}
	return database.FindPage(query, entryKeyset, page)
}

func restrictToVisible(actor authorization.Actor) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if actor.IsOwner() {
			return query
		}
		if !actor.IsAdmin() {
			query = query.Where("(activity_entries.entity_type <> ALL(?) OR activity_entries.entity_id = ?)",
				teamEntityTypes, actor.MemberID.String())
		}
		return query.Where(`(activity_entries.location_ids && ?
			OR (activity_entries.location_ids = '{}' AND (activity_entries.entity_type = ANY(?) OR activity_entries.member_id = ?)))`,
			actor.LocationIDs, sharedEntityTypes, actor.MemberID)
	}
}

var memberKeyset = database.NewNameKeyset("display_name", "id",
	func(member model.Member) database.NameCursor {
		return database.NameCursor{Name: member.DisplayName, ID: member.ID}
	})

// ListMembers returns the id and name of the owner and of each member who shares a location with actor.
func ListMembers(ctx context.Context, db *database.Database, actor authorization.Actor, page database.PageRequest) (database.Page[model.Member], error) {
	query := db.Query(ctx).Select("id", "display_name").Where("org_id = ?", actor.OrgID)
	if !actor.IsOwner() {
		query = query.Where("(role = ? OR location_ids && ?)", model.RoleOwner, actor.LocationIDs)
	}
	return database.FindPage(query, memberKeyset, page)
}
