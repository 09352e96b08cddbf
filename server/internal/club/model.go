// Package club holds clubs, their staff and their crests, and decides who may do what in one.
package club

import (
	"time"

	"github.com/google/uuid"

	"chalkline.app/server/internal/apperror"
)

// The limits of clubs and staff.
const (
	MaxOwnedClubs  = 10
	MaxJoinedClubs = 200
	MaxStaffCount  = 200
)

// The errors of the access rules.
var (
	ErrMembershipRevoked   = apperror.New(apperror.MembershipRevoked, "the user is not an active member of this club")
	ErrRoleForbidden       = apperror.New(apperror.RoleForbidden, "the user's role does not allow this")
	ErrSubscriptionExpired = apperror.New(apperror.SubscriptionExpired, "the club's trial or subscription has expired")
)

// Role is what a member may do.
type Role string

// The roles.
const (
	RoleAdmin  Role = "admin"
	RoleEditor Role = "editor"
	RoleViewer Role = "viewer"
)

// CanEdit reports whether the role may write documents.
func (r Role) CanEdit() bool {
	return r == RoleAdmin || r == RoleEditor
}

// SubscriptionStatus is the state of a club's trial or subscription.
type SubscriptionStatus string

// The subscription statuses.
const (
	StatusTrial    SubscriptionStatus = "trial"
	StatusActive   SubscriptionStatus = "active"
	StatusExpired  SubscriptionStatus = "expired"
	StatusCanceled SubscriptionStatus = "canceled"
)

// Subscription is a club's stored billing state. StatusAt gives the one in effect.
type Subscription struct {
	SubscriptionStatus    SubscriptionStatus
	SubscriptionExpiresAt *time.Time
	TrialEndsAt           time.Time
}

// StatusAt returns the stored status, or StatusExpired once its period has ended.
func (s Subscription) StatusAt(now time.Time) SubscriptionStatus {
	periodEnd := s.SubscriptionExpiresAt
	if s.SubscriptionStatus == StatusTrial {
		periodEnd = &s.TrialEndsAt
	}
	if periodEnd == nil || !now.Before(*periodEnd) {
		return StatusExpired
	}
	return s.SubscriptionStatus
}

// CheckWritable returns ErrSubscriptionExpired when the club is read-only at now.
func (s Subscription) CheckWritable(now time.Time) error {
	if s.StatusAt(now) == StatusExpired {
		return ErrSubscriptionExpired
	}
	return nil
}

// Club is a coaching staff and its documents.
type Club struct {
	Subscription
	ID           uuid.UUID
	Name         string
	OwnerID      uuid.UUID
	PurchaseID   *string
	CrestVersion *string
	// Revision grows whenever a transaction takes the row's lock, so an unchanged
	// value proves that the club, its staff and its documents are unchanged.
	Revision int64
	// LastVersion is the version of the most recently written document.
	LastVersion   int64
	DocumentCount int
	CreatedAt     time.Time
}

// MembershipStatus is the state of a membership.
type MembershipStatus string

// The membership statuses.
const (
	MembershipInvited MembershipStatus = "invited"
	MembershipActive  MembershipStatus = "active"
	MembershipRevoked MembershipStatus = "revoked"
)

// Membership is an invite, or the place on the staff that it became. Someone
// who leaves and is invited again gets a new membership.
type Membership struct {
	ID              uuid.UUID
	ClubID          uuid.UUID
	UserID          *uuid.UUID
	Role            Role
	Status          MembershipStatus
	InvitedEmail    string
	InviterID       *uuid.UUID
	InviteTokenHash []byte
	InviteExpiresAt *time.Time
	CreatedAt       time.Time
	// DisplayName is read from the user's row.
	DisplayName *string `gorm:"->"`
}

// BelongsTo reports whether userID holds this membership.
func (m Membership) BelongsTo(userID uuid.UUID) bool {
	return m.UserID != nil && *m.UserID == userID
}
