package club

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/database"
)

// Lock takes the club's row lock for the rest of tx and advances its revision.
// Every change to a club, its staff or its documents holds this lock.
func Lock(tx *gorm.DB, clubID uuid.UUID) (Club, error) {
	var club Club
	result := tx.Raw("UPDATE clubs SET revision = revision + 1 WHERE id = ? RETURNING *", clubID).Scan(&club)
	if result.Error != nil {
		return Club{}, fmt.Errorf("lock club: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Club{}, ErrMembershipRevoked
	}
	return club, nil
}

// Find reads a club. To a client, a deleted club is a revoked membership.
func Find(db *gorm.DB, clubID uuid.UUID) (Club, error) {
	var club Club
	err := db.Take(&club, "id = ?", clubID).Error
	if database.IsNotFound(err) {
		return Club{}, ErrMembershipRevoked
	}
	if err != nil {
		return Club{}, fmt.Errorf("find club: %w", err)
	}
	return club, nil
}

// RequireAdmin returns an error unless userID is an active admin of the club.
func RequireAdmin(db *gorm.DB, userID, clubID uuid.UUID) error {
	membership, err := findActiveMembership(db, userID, clubID)
	if err != nil {
		return err
	}
	if membership.Role != RoleAdmin {
		return ErrRoleForbidden
	}
	return nil
}

// ListForUser returns the clubs of which userID is an active member, oldest first.
func ListForUser(db *gorm.DB, userID uuid.UUID) ([]Club, error) {
	var clubs []Club
	if err := db.Order("created_at, id").Find(&clubs, "id IN (?)", selectJoinedClubIDs(db, userID)).Error; err != nil {
		return nil, fmt.Errorf("list clubs: %w", err)
	}
	return clubs, nil
}

// ListStaffForUser returns the active members and pending invites of userID's clubs, oldest first.
func ListStaffForUser(db *gorm.DB, userID uuid.UUID) ([]Membership, error) {
	var memberships []Membership
	err := selectMemberships(db).Order("memberships.created_at, memberships.id").
		Find(&memberships, "status <> ? AND club_id IN (?)", MembershipRevoked, selectJoinedClubIDs(db, userID)).Error
	if err != nil {
		return nil, fmt.Errorf("list staff: %w", err)
	}
	return memberships, nil
}

func findActiveMembership(db *gorm.DB, userID, clubID uuid.UUID) (Membership, error) {
	var membership Membership
	err := selectActiveMemberships(db, clubID).Take(&membership, "user_id = ?", userID).Error
	if database.IsNotFound(err) {
		return Membership{}, ErrMembershipRevoked
	}
	if err != nil {
		return Membership{}, fmt.Errorf("find active membership: %w", err)
	}
	return membership, nil
}

func listMemberIDs(db *gorm.DB, clubID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	if err := selectActiveMemberships(db, clubID).Pluck("user_id", &userIDs).Error; err != nil {
		return nil, fmt.Errorf("list member ids: %w", err)
	}
	return userIDs, nil
}

func selectMemberships(db *gorm.DB) *gorm.DB {
	return db.Select("memberships.*, users.display_name").Joins("LEFT JOIN users ON users.id = memberships.user_id")
}

func selectActiveMemberships(db *gorm.DB, clubID uuid.UUID) *gorm.DB {
	return db.Model(&Membership{}).Where("club_id = ? AND status = ?", clubID, MembershipActive)
}

func selectJoinedClubIDs(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Membership{}).Select("club_id").Where("user_id = ? AND status = ?", userID, MembershipActive)
}
