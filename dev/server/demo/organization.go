package demo

import (
	"context"
	"time"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/location"
	"parwell.app/server/internal/model"
)

const (
	organizationName = "Lakeside Dental Group"
	timeZone         = "America/Chicago"

	storeroom = "Central Storeroom"
	downtown  = "Downtown"
	northgate = "Northgate"
	riverside = "Riverside"

	ownerEmail            = "owner@parwell.test"
	managerEmail          = "manager@parwell.test"
	staffEmail            = "staff@parwell.test"
	riversideManagerEmail = "daniel.okafor@parwell.test"
	northgateStaffEmail   = "priya.nair@parwell.test"
	riversideStaffEmail   = "tom.becker@parwell.test"
)

var locations = []location.Input{
	{Name: storeroom, Type: "storeroom", Address: "410 Commerce Drive, Madison, WI 53719"},
	{Name: downtown, Type: "clinic", Address: "128 State Street, Madison, WI 53703"},
	{Name: northgate, Type: "clinic", Address: "2250 Northgate Road, Madison, WI 53704"},
	{Name: riverside, Type: "clinic", Address: "76 Riverside Avenue, Monona, WI 53716"},
}

// clinic names who records use at a location and who counts and restocks it.
type clinic struct {
	name         string
	staffEmail   string
	managerEmail string
	// dailyUseCount is the mean number of uses recorded on a workday.
	dailyUseCount int
}

var clinics = []clinic{
	{downtown, staffEmail, managerEmail, 6},
	{northgate, northgateStaffEmail, managerEmail, 4},
	{riverside, riversideStaffEmail, riversideManagerEmail, 4},
}

type member struct {
	email         string
	displayName   string
	locationNames []string
	grants        model.Grants
}

var owner = member{email: ownerEmail, displayName: "Elena Vasquez"}

var employees = []member{
	{managerEmail, "Maya Chen", []string{storeroom, downtown, northgate}, model.Grants{
		Role: model.RoleManager, HomeScreen: model.ScreenDashboard, Screens: model.AllScreens,
		Permissions: []model.Permission{model.PermissionManageUsers},
	}},
	{riversideManagerEmail, "Daniel Okafor", []string{storeroom, riverside}, model.Grants{
		Role: model.RoleManager, HomeScreen: model.ScreenDashboard,
		Screens: []model.Screen{
			model.ScreenDashboard, model.ScreenAlerts, model.ScreenInventory, model.ScreenCatalog,
			model.ScreenTransfers, model.ScreenPurchaseOrders, model.ScreenVendors, model.ScreenActivity,
		},
	}},
	{staffEmail, "Sam Rivera", []string{downtown}, model.Grants{
		Role: model.RoleStaff, HomeScreen: model.ScreenInventory,
		Screens: []model.Screen{model.ScreenAlerts, model.ScreenInventory, model.ScreenCatalog, model.ScreenTransfers},
	}},
	{northgateStaffEmail, "Priya Nair", []string{downtown, northgate}, model.Grants{
		Role: model.RoleStaff, HomeScreen: model.ScreenAlerts,
		Screens: []model.Screen{model.ScreenDashboard, model.ScreenAlerts, model.ScreenInventory, model.ScreenPurchaseOrders},
	}},
	{riversideStaffEmail, "Tom Becker", []string{riverside}, model.Grants{
		Role: model.RoleStaff, HomeScreen: model.ScreenInventory, Screens: []model.Screen{model.ScreenInventory},
	}},
}

func (s *seeder) signUpUsers(ctx context.Context) (tokensByEmail map[string]string, err error) {
	tokensByEmail = map[string]string{}
	for _, user := range append([]member{owner}, employees...) {
		tokensByEmail[user.email], err = s.accounts.SignUp(ctx, account.Credentials{Email: user.email, Password: password}, user.displayName)
		if err != nil {
			return nil, err
		}
		if err := s.loadActor(ctx, user.email, tokensByEmail[user.email]); err != nil {
			return nil, err
		}
	}
	return tokensByEmail, nil
}

func (s *seeder) createOrganization(ctx context.Context, tokensByEmail map[string]string) error {
	_, err := account.CreateOrganization(ctx, s.db, s.getOwner(), account.OrganizationInput{
		Name: organizationName, Currency: "USD", TimeZone: timeZone, FirstLocation: locations[0],
	})
	if err != nil {
		return err
	}
	if err := s.loadActor(ctx, ownerEmail, tokensByEmail[ownerEmail]); err != nil {
		return err
	}
	if err := s.createLocations(ctx); err != nil {
		return err
	}
	for _, employee := range employees {
		if err := s.addMember(ctx, employee, tokensByEmail[employee.email]); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createLocations(ctx context.Context) error {
	first, err := database.FindOne[model.Location](s.tx.Where("org_id = ?", s.getOwner().OrgID))
	if err != nil {
		return err
	}
	s.locationIDsByName[first.Name] = first.ID
	for _, input := range locations[1:] {
		s.advanceClock(2 * time.Minute)
		created, err := location.CreateLocation(ctx, s.db, s.getOwner(), input, nil)
		if err != nil {
			return err
		}
		s.locationIDsByName[created.Name] = created.ID
	}
	return nil
}

func (s *seeder) addMember(ctx context.Context, employee member, token string) error {
	grants := employee.grants
	for _, name := range employee.locationNames {
		grants.LocationIDs = append(grants.LocationIDs, s.locationIDsByName[name])
	}
	if _, err := account.InsertMember(s.tx, s.getOwner().OrgID, s.actorsByEmail[employee.email].UserID, grants); err != nil {
		return err
	}
	return s.loadActor(ctx, employee.email, token)
}

func (s *seeder) loadActor(ctx context.Context, email, token string) (err error) {
	s.actorsByEmail[email], err = s.accounts.Authenticate(ctx, token)
	return err
}

func (s *seeder) getOwner() authorization.Actor {
	return s.actorsByEmail[ownerEmail]
}
