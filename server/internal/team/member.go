package team

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

const operationUpdateMember = "updateMember"

// Member is a member as one admin sees it.
type Member struct {
	model.Member
	LocationNames  []string
	AllowedActions []string
}

var memberKeyset = database.NewNameKeyset("display_name", "id",
	func(member model.Member) database.NameCursor {
		return database.NameCursor{Name: member.DisplayName, ID: member.ID}
	})

// ListMembers returns the active and deactivated members that the actor may see, by name.
func ListMembers(ctx context.Context, db *database.Database, actor authorization.Actor, request database.PageRequest) (database.Page[Member], error) {
	caller, err := loadAdmin(db.Query(ctx), actor)
	if err != nil {
		return database.Page[Member]{}, err
	}
	page, err := database.FindPage(db.Query(ctx).Where("user_id IS NOT NULL").Scopes(caller.restrictToVisible), memberKeyset, request)
	members := lo.Map(page.Items, func(member model.Member, _ int) Member { return caller.buildMemberView(member) })
	return database.Page[Member]{Items: members, NextCursor: page.NextCursor}, err
}

// GetMember returns one of the members that ListMembers lists.
func GetMember(ctx context.Context, db *database.Database, actor authorization.Actor, memberID uuid.UUID) (Member, error) {
	caller, err := loadAdmin(db.Query(ctx), actor)
	if err != nil {
		return Member{}, err
	}
	member, err := findMember(db.Query(ctx), actor.OrgID, memberID)
	if err != nil {
		return Member{}, err
	}
	if !caller.canView(member.Grants) {
		return Member{}, authorization.ErrLocationForbidden
	}
	return caller.buildMemberView(*member), nil
}

func findMember(query *gorm.DB, orgID, memberID uuid.UUID) (*model.Member, error) {
	return database.FindOne[model.Member](query.Where("org_id = ? AND id = ? AND user_id IS NOT NULL", orgID, memberID))
}

func (a admin) buildMemberView(member model.Member) Member {
	view := Member{Member: member, LocationNames: a.locations.selectIDs(member.LocationIDs).selectActive().listNames(), AllowedActions: []string{}}
	if a.requireManageable(member.Grants) == nil {
		view.AllowedActions = append(view.AllowedActions, operationUpdateMember)
	}
	return view
}
