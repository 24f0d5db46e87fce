package model

import (
	"time"

	"github.com/google/uuid"
)

// Role is a member's rank in the organization.
type Role string

// The roles.
const (
	RoleOwner   Role = "owner"
	RoleManager Role = "manager"
	RoleStaff   Role = "staff"
)

// Permission is a right beyond those of a role.
type Permission string

// PermissionManageUsers makes a manager an admin.
const PermissionManageUsers Permission = "manageUsers"

// Screen is a part of the app that can be granted.
type Screen string

// The screens.
const (
	ScreenDashboard      Screen = "dashboard"
	ScreenAlerts         Screen = "alerts"
	ScreenInventory      Screen = "inventory"
	ScreenCatalog        Screen = "catalog"
	ScreenTransfers      Screen = "transfers"
	ScreenPurchaseOrders Screen = "purchase_orders"
	ScreenVendors        Screen = "vendors"
	ScreenReports        Screen = "reports"
	ScreenActivity       Screen = "activity"
	ScreenJournal        Screen = "journal"
	ScreenUsers          Screen = "users"
)

// AllScreens is what the owner is granted.
var AllScreens = []Screen{
	ScreenDashboard, ScreenAlerts, ScreenInventory, ScreenCatalog, ScreenTransfers, ScreenPurchaseOrders,
	ScreenVendors, ScreenReports, ScreenActivity, ScreenJournal, ScreenUsers,
}

// Grants is what a member may see and do. LocationIDs is empty for the owner, who has every location.
type Grants struct {
	Role        Role
	LocationIDs UUIDArray `gorm:"column:location_ids"`
	Screens     TextArray[Screen]
	HomeScreen  Screen
	Permissions TextArray[Permission]
}

// Member is a user's role and grants in one organization.
// UserID is nil once the user has left or deleted their account; the row remains for the audit trail.
type Member struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	UserID      *uuid.UUID
	Email       string
	DisplayName string
	Grants
	Active    bool
	Version   int
	CreatedAt time.Time
}
