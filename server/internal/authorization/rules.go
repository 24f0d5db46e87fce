package authorization

import "parwell.app/server/internal/model"

var (
	ownerOnly      = []model.Role{model.RoleOwner}
	ownerOrManager = []model.Role{model.RoleOwner, model.RoleManager}
	userManagement = rule{roles: ownerOrManager, permission: model.PermissionManageUsers, screens: anyScreen(model.ScreenUsers)}
	// The importer also requires the one screen that matches the kind of file.
	importing = rule{roles: ownerOrManager, screens: anyScreen(model.ScreenCatalog, model.ScreenVendors)}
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
	"createImport":        importing,
	"previewImport":       importing,
	"commitImport":        importing,

	"listStockLevels":             {screens: anyScreen(model.ScreenInventory)},
	"getStockSummary":             {screens: anyScreen(model.ScreenInventory)},
	"getStockLevel":               {screens: anyScreen(model.ScreenInventory)},
	"listOtherLocationQuantities": {screens: anyScreen(model.ScreenInventory)},
	"getIncomingStock":            {screens: anyScreen(model.ScreenInventory)},
	"listStockMovements":          {screens: anyScreen(model.ScreenInventory)},
	"adjustStock":                 {screens: anyScreen(model.ScreenInventory)},
	"undoStockMovement":           {screens: anyScreen(model.ScreenInventory)},
	"setStockThreshold":           {roles: ownerOrManager, screens: anyScreen(model.ScreenInventory)},

	"listAlerts":   {screens: anyScreen(model.ScreenAlerts)},
	"dismissAlert": {screens: anyScreen(model.ScreenAlerts)},

	"listActivity":        {screens: anyScreen(model.ScreenActivity)},
	"listActivityMembers": {screens: anyScreen(model.ScreenActivity)},

	"listVariants":    {screens: anyScreen(model.ScreenCatalog, model.ScreenVendors, model.ScreenPurchaseOrders, model.ScreenTransfers)},
	"listVendorNames": {screens: anyScreen(model.ScreenCatalog, model.ScreenVendors, model.ScreenPurchaseOrders)},

	"listVendors":       {screens: anyScreen(model.ScreenVendors)},
	"getVendor":         {screens: anyScreen(model.ScreenVendors)},
	"listVendorCatalog": {screens: anyScreen(model.ScreenVendors)},
	"listVendorOrders":  {screens: anyScreen(model.ScreenVendors)},
	"createVendor":      {roles: ownerOrManager, screens: anyScreen(model.ScreenVendors)},
	"updateVendor":      {roles: ownerOrManager, screens: anyScreen(model.ScreenVendors)},
	"setVendorArchived": {roles: ownerOrManager, screens: anyScreen(model.ScreenVendors)},
	"createVendorItem":  {roles: ownerOrManager, screens: anyScreen(model.ScreenVendors)},
	"updateVendorItem":  {roles: ownerOrManager, screens: anyScreen(model.ScreenVendors)},
	"deleteVendorItem":  {roles: ownerOrManager, screens: anyScreen(model.ScreenVendors)},

	"listPurchaseOrders":     {screens: anyScreen(model.ScreenPurchaseOrders)},
	"getOrderSummary":        {screens: anyScreen(model.ScreenPurchaseOrders)},
	"getPurchaseOrder":       {screens: anyScreen(model.ScreenPurchaseOrders)},
	"createOrderPdfLink":     {screens: anyScreen(model.ScreenPurchaseOrders)},
	"createPurchaseOrder":    {screens: anyScreen(model.ScreenPurchaseOrders)},
	"addToDraftOrder":        {screens: anyScreen(model.ScreenPurchaseOrders)},
	"copyPurchaseOrder":      {screens: anyScreen(model.ScreenPurchaseOrders)},
	"updatePurchaseOrder":    {screens: anyScreen(model.ScreenPurchaseOrders)},
	"submitPurchaseOrder":    {screens: anyScreen(model.ScreenPurchaseOrders)},
	"sendPurchaseOrder":      {screens: anyScreen(model.ScreenPurchaseOrders)},
	"cancelPurchaseOrder":    {screens: anyScreen(model.ScreenPurchaseOrders)},
	"setOrderExpectedDate":   {screens: anyScreen(model.ScreenPurchaseOrders)},
	"receivePurchaseOrder":   {screens: anyScreen(model.ScreenPurchaseOrders)},
	"approvePurchaseOrder":   {roles: ownerOrManager, screens: anyScreen(model.ScreenPurchaseOrders)},
	"rejectPurchaseOrder":    {roles: ownerOrManager, screens: anyScreen(model.ScreenPurchaseOrders)},
	"reconcilePurchaseOrder": {roles: ownerOrManager, permission: model.PermissionManageUsers, screens: anyScreen(model.ScreenPurchaseOrders)},

	// The link's token stands in for the bearer token.
	"downloadFile": {audience: audiencePublic},

	"listTransfers":    {screens: anyScreen(model.ScreenTransfers)},
	"getTransfer":      {screens: anyScreen(model.ScreenTransfers)},
	"createTransfer":   {screens: anyScreen(model.ScreenTransfers)},
	"dispatchTransfer": {screens: anyScreen(model.ScreenTransfers)},
	"confirmTransfer":  {screens: anyScreen(model.ScreenTransfers)},
	"cancelTransfer":   {screens: anyScreen(model.ScreenTransfers)},
	"sendTransferNow":  {roles: ownerOrManager, screens: anyScreen(model.ScreenTransfers)},
	"approveTransfer":  {roles: ownerOrManager, screens: anyScreen(model.ScreenTransfers)},
	"rejectTransfer":   {roles: ownerOrManager, screens: anyScreen(model.ScreenTransfers)},

	"listJournalEntries":     {screens: anyScreen(model.ScreenJournal)},
	"getJournalSummary":      {screens: anyScreen(model.ScreenJournal)},
	"retryJournalEntry":      {screens: anyScreen(model.ScreenJournal)},
	"retryAllJournalEntries": {screens: anyScreen(model.ScreenJournal)},

	"getAccountingConnection":    {roles: ownerOnly},
	"setAccountingConnection":    {roles: ownerOnly},
	"deleteAccountingConnection": {roles: ownerOnly},
	"testAccountingConnection":   {roles: ownerOnly},

	"getDashboard": {screens: anyScreen(model.ScreenDashboard)},
}
