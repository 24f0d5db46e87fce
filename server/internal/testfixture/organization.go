package testfixture

import (
	"crypto/rand"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
)

// Password is the password of every user that a fixture creates.
const Password = "correct horse battery"

// User is a signed-in user. Pass Actor to a use case, or the User to Fixture.Send.
type User struct {
	authorization.Actor
	Email string
	Token string
}

// Organization has an owner and one location, named Downtown.
type Organization struct {
	Owner      *User
	LocationID uuid.UUID

	fixture *Fixture
}

// SignUp returns a new user without an organization.
func (f *Fixture) SignUp(displayName string) *User {
	f.T.Helper()
	user := &User{Email: strings.ToLower(rand.Text()) + "@example.test"}
	var err error
	user.Token, err = f.App.Accounts.SignUp(f.Ctx, account.Credentials{Email: user.Email, Password: Password}, displayName)
	require.NoError(f.T, err)
	f.ReloadActor(user)
	return user
}

// ReloadActor loads user.Actor again, as the next request would.
func (f *Fixture) ReloadActor(user *User) {
	f.T.Helper()
	var err error
	user.Actor, err = f.App.Accounts.Authenticate(f.Ctx, user.Token)
	require.NoError(f.T, err)
}

// CreateOrganization adds another organization to the fixture's database.
func (f *Fixture) CreateOrganization(currency string) *Organization {
	f.T.Helper()
	owner := f.SignUp("Olivia Owner")
	_, err := account.CreateOrganization(f.Ctx, f.DB, owner.Actor, account.OrganizationInput{
		Name: "Lakeside Dental", Currency: currency, FirstLocation: location.Input{Name: "Downtown", Type: "clinic"},
	})
	require.NoError(f.T, err)
	f.ReloadActor(owner)
	firstLocation, err := database.FindOne[model.Location](f.DB.Query(f.Ctx).Where("org_id = ?", owner.OrgID))
	require.NoError(f.T, err)
	return &Organization{Owner: owner, LocationID: firstLocation.ID, fixture: f}
}

// CreateLocation adds a location and returns its id.
func (o *Organization) CreateLocation(name string) uuid.UUID {
	f := o.fixture
	f.T.Helper()
	created, err := location.CreateLocation(f.Ctx, f.DB, o.Owner.Actor, location.Input{Name: name, Type: "clinic"}, nil)
	require.NoError(f.T, err)
	return created.ID
}

// CreateStaff adds a staff member with every screen at locationIDs.
func (o *Organization) CreateStaff(locationIDs ...uuid.UUID) *User {
	o.fixture.T.Helper()
	return o.CreateMember("Sam Staff", model.Grants{Role: model.RoleStaff, LocationIDs: locationIDs, Screens: model.AllScreens})
}

// CreateManager adds a manager with every screen and permission at locationIDs.
func (o *Organization) CreateManager(locationIDs ...uuid.UUID) *User {
	o.fixture.T.Helper()
	return o.CreateMember("Maya Manager", model.Grants{
		Role: model.RoleManager, LocationIDs: locationIDs, Screens: model.AllScreens,
		Permissions: []model.Permission{model.PermissionManageUsers},
	})
}

// CreateMember adds a member with grants. The home screen defaults to the first screen.
func (o *Organization) CreateMember(displayName string, grants model.Grants) *User {
	f := o.fixture
	f.T.Helper()
	if grants.HomeScreen == "" {
		grants.HomeScreen = grants.Screens[0]
	}
	user := f.SignUp(displayName)
	_, err := database.RunInTransaction(f.Ctx, f.DB, func(tx *database.Transaction) (*model.Member, error) {
		return account.InsertMember(tx, o.Owner.OrgID, user.UserID, grants)
	})
	require.NoError(f.T, err)
	f.ReloadActor(user)
	return user
}
