package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/stock"
	"parwell.app/server/internal/testfixture"
)

// Markers identify foreign data in a response. Put one in each name that a case stores:
// organizationMarker when every member may read the name, and siteMarker when only members of the site may.
const (
	organizationMarker = "Private"
	siteMarker         = "Confidential"
	siteOnHand         = 918_273_645
)

// accessScene is an organization whose location siteID holds the data that each request aims at.
// Its other location, LocationID, is empty.
type accessScene struct {
	*testfixture.Fixture
	// caller is the owner at levelOwner, and otherwise member.
	caller *testfixture.User
	// member is the one whose grants each check changes, so that a refusal can have no other cause.
	member *testfixture.User
	// colleague is a staff member at siteID.
	colleague  *testfixture.User
	siteID     uuid.UUID
	categoryID uuid.UUID
	// level is at siteID and has an active alert.
	level *model.StockLevelDetail
}

func newAccessScene(t *testing.T, testCase accessCase) *accessScene {
	t.Helper()
	f := testfixture.New(t)
	scene := &accessScene{Fixture: f, siteID: f.CreateLocation(organizationMarker + " site"), categoryID: f.CreateCategory(organizationMarker + " category")}
	scene.member = f.CreateStaff(scene.siteID)
	scene.colleague = f.CreateMember(siteMarker+" colleague", scene.buildGrants(levelStaff, model.AllScreens...))
	scene.level = f.CreateItem(testfixture.Item{
		Name: organizationMarker + " gloves", LocationID: scene.siteID, OnHand: siteOnHand, ReorderThreshold: stock.MaxQuantity,
	})
	scene.caller = lo.Ternary(testCase.level == levelOwner, f.Owner, scene.member)
	return scene
}

// buildGrants returns the grants of a member of siteID at level, or of an admin when level is higher.
func (s *accessScene) buildGrants(level accessLevel, screens ...model.Screen) model.Grants {
	grants := model.Grants{Role: model.RoleStaff, LocationIDs: model.UUIDArray{s.siteID}, Screens: screens, HomeScreen: screens[0]}
	if level >= levelManager {
		grants.Role = model.RoleManager
	}
	if level >= levelAdmin {
		grants.Permissions = []model.Permission{model.PermissionManageUsers}
	}
	return grants
}

func (s *accessScene) setMemberGrants(grants model.Grants) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Query(s.Ctx).Model(&model.Member{ID: s.member.MemberID}).
		Select("role", "location_ids", "screens", "home_screen", "permissions").Updates(model.Member{Grants: grants}).Error)
	s.ReloadActor(s.member)
}

// postAs requires that user can post body to path, and returns the id in the response.
func (s *accessScene) postAs(user *testfixture.User, path string, body any) string {
	s.T.Helper()
	response := s.Send(user, http.MethodPost, path, body)
	require.Less(s.T, response.Code, http.StatusMultipleChoices, "POST %s: %s", path, response.Body)
	return testfixture.DecodeResponse[struct{ ID string }](s.T, response, response.Code).ID
}

// storedRow is a row of any table. ID is empty for a table without that column.
type storedRow struct {
	ID      string
	Content string
}

// listRows returns every row of the database, except the attempt counters, which a refusal may raise.
func (s *accessScene) listRows() []storedRow {
	s.T.Helper()
	var query string
	require.NoError(s.T, s.DB.Query(s.Ctx).Raw(`
		SELECT string_agg(format('SELECT to_jsonb(t) ->> ''id'' AS id, %L || to_jsonb(t)::text AS content FROM %I t', tablename, tablename), ' UNION ALL ')
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limit_counters'`).Scan(&query).Error)
	rows, err := database.FindAll[storedRow](s.DB.Query(s.Ctx).Raw(query + " ORDER BY content"))
	require.NoError(s.T, err)
	return rows
}

func filterRowsByReference(rows []storedRow, id uuid.UUID) []storedRow {
	return lo.Filter(rows, func(row storedRow, _ int) bool { return strings.Contains(row.Content, id.String()) })
}
