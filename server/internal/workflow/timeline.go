package workflow

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/database"
)

// TimelineEvent is one step in the life of a document.
type TimelineEvent struct {
	Action     string
	MemberName string
	Reason     string
	At         time.Time
}

// ListTimeline returns a document's activity entries, oldest first.
func ListTimeline(query *gorm.DB, documentID uuid.UUID) ([]TimelineEvent, error) {
	// The literal entity types let PostgreSQL use activity_entries_timeline_index.
	return database.FindAll[TimelineEvent](query.Raw(`
		SELECT entry.action, members.display_name AS member_name, entry.reason, entry.at
		FROM activity_entries entry JOIN members ON members.id = entry.member_id
		WHERE entry.entity_type IN ('purchase_order', 'transfer') AND entry.entity_id = ?
		ORDER BY entry.at, entry.id`, documentID.String()))
}
