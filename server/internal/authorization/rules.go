package authorization

import "parwell.app/server/internal/model"

var (
	ownerOnly      = []model.Role{model.RoleOwner}
	ownerOrManager = []model.Role{model.RoleOwner, model.RoleManager}
	userManagement = rule{roles: ownerOrManager, permission: model.PermissionManageUsers, screens: anyScreen(model.ScreenUsers)}
)

func anyScreen(screens ...model.Screen) []model.Screen {
	return screens
}

// rules maps each operationId of the OpenAPI file to its requirement.
var rules = map[string]rule{
	"getHealth":            {audience: audiencePublic},
	"getReadiness":         {audience: audiencePublic},
	"signUp":               {audience: audiencePublic},
	"signIn":               {audience: audiencePublic},
	"requestPasswordReset": {audience: audiencePublic},
	"resetPassword":        {audience: audiencePublic},
	"leaveOrganization":    {audience: audiencePublic},

	"signOut":            {audience: audienceUser},
	"getMe":              {audience: audienceUser},
	"createOrganization": {audience: audienceUser},
	"acceptInvitation":   {audience: audienceUser},
	"signOutEverywhere":  {audience: audienceUser},
	"updateProfile":      {audience: audienceUser},
	"changePassword":     {audience: audienceUser},
	"deleteAccount":      {audience: audienceUser},

	"listMembers":      userManagement,
	"getMember":        userManagement,
	"updateMember":     userManagement,
	"getGrantOptions":  userManagement,
	"listInvitations":  userManagement,
	"createInvitation": userManagement,
	"resendInvitation": userManagement,
	"revokeInvitation": userManagement,

	// Every screen's pickers and navigation read these.
	"listLocations":  {},
	"listCategories": {},
	"getBadges":      {},

	"updateOrganization":  {roles: ownerOnly},
	"createLocation":      {roles: ownerOnly},
	"updateLocation":      {roles: ownerOnly},
	"setLocationArchived": {roles: ownerOnly},

	"listProducts":        {screens: anyScreen(model.ScreenCatalog)},
	"getProduct":          {screens: anyScreen(model.ScreenCatalog)},
	"lookUpVariant":       {screens: anyScreen(model.ScreenCatalog, model.ScreenInventory)},
	"createProduct":       {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},
	"updateProduct":       {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},
	"setProductArchived":  {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},
	"createCategory":      {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},
	"updateCategory":      {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},
	"setCategoryArchived": {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},
	"createImport":        {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},
	"previewImport":       {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},
	"commitImport":        {roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog)},

	"listStockLevels":             {screens: anyScreen(model.ScreenInventory)},
	"getStockSummary":             {screens: anyScreen(model.ScreenInventory)},
	"getStockLevel":               {screens: anyScreen(model.ScreenInventory)},
	"listOtherLocationQuantities": {screens: anyScreen(model.ScreenInventory)},
	"listStockMovements":          {screens: anyScreen(model.ScreenInventory)},
	"adjustStock":                 {screens: anyScreen(model.ScreenInventory)},
	"undoStockMovement":           {screens: anyScreen(model.ScreenInventory)},
	"setStockThreshold":           {roles: ownerOrManager, screens: anyScreen(model.ScreenInventory)},

	"listAlerts":   {screens: anyScreen(model.ScreenAlerts)},
	"dismissAlert": {screens: anyScreen(model.ScreenAlerts)},

	"listActivity":        {screens: anyScreen(model.ScreenActivity)},
	"listActivityMembers": {screens: anyScreen(model.ScreenActivity)},

	"getDashboard": {screens: anyScreen(model.ScreenDashboard)},
}
