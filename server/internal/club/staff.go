package club

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/database"
)

// FindMembership reads an active membership or a pending invite.
func FindMembership(db *gorm.DB, membershipID uuid.UUID) (Membership, error) {
	var membership Membership
	err := selectMemberships(db).Take(&membership, "memberships.id = ? AND status <> ?", membershipID, MembershipRevoked).Error
	if database.IsNotFound(err) {
		return Membership{}, apperror.New(apperror.NotFound, "the membership does not exist or has been removed")
	}
	if err != nil {
		return Membership{}, fmt.Errorf("find membership: %w", err)
	}
	return membership, nil
}

// GetMembershipAsAdmin reads a membership of a club in which userID is an admin.
func (s *Service) GetMembershipAsAdmin(ctx context.Context, userID, membershipID uuid.UUID) (Membership, error) {
	db := s.db.WithContext(ctx)
	membership, err := FindMembership(db, membershipID)
	if err != nil {
		return Membership{}, err
	}
	return membership, RequireAdmin(db, userID, membership.ClubID)
}

// ChangeRole sets a member's role. RoleAdmin also makes that member the owner.
func (s *Service) ChangeRole(ctx context.Context, userID, membershipID uuid.UUID, role Role) (Membership, error) {
	return s.changeMembership(ctx, membershipID, func(tx *gorm.DB, club *Club, target *Membership) error {
		if err := RequireAdmin(tx, userID, club.ID); err != nil {
			return err
		}
		changeOwner := releaseAdminRole
		if role == RoleAdmin {
			changeOwner = transferOwnership
		}
		if err := changeOwner(tx, club, *target); err != nil {
			return err
		}
		return tx.Model(target).Update("role", role).Error
	})
}

// RemoveMembership revokes a member or cancels an invite as an admin, or leaves the club as anyone.
func (s *Service) RemoveMembership(ctx context.Context, userID, membershipID uuid.UUID) error {
	_, err := s.changeMembership(ctx, membershipID, func(tx *gorm.DB, club *Club, target *Membership) error {
		if !target.BelongsTo(userID) {
			if err := RequireAdmin(tx, userID, club.ID); err != nil {
				return err
			}
		}
		if target.Status == MembershipInvited {
			return tx.Delete(target).Error
		}
		if err := releaseAdminRole(tx, club, *target); err != nil {
			return err
		}
		return tx.Model(target).Update("status", MembershipRevoked).Error
	})
	return err
}

// LeaveAll removes the memberships and invites of a locked user whose account
// is being deleted. It returns a SoleAdmin error that lists each club that
// would be left without an admin.
func LeaveAll(tx *gorm.DB, user auth.User) error {
	var clubIDs []uuid.UUID
	// A fixed order keeps two deletions from deadlocking.
	if err := selectJoinedClubIDs(tx, user.ID).Order("club_id").Scan(&clubIDs).Error; err != nil {
		return fmt.Errorf("list joined clubs: %w", err)
	}
	var blockingClubs []Club
	for _, clubID := range clubIDs {
		club, err := prepareDeparture(tx, user.ID, clubID)
		switch {
		case apperror.HasCode(err, apperror.SoleAdmin):
			blockingClubs = append(blockingClubs, club)
		case apperror.HasCode(err, apperror.MembershipRevoked):
			// The membership or the club was removed before the lock was taken.
		case err != nil:
			return err
		}
	}
	if len(blockingClubs) > 0 {
		return newSoleAdminError(blockingClubs...)
	}
	return tx.Delete(&Membership{}, "invited_email = ? AND status <> ?", user.Email, MembershipRevoked).Error
}

func prepareDeparture(tx *gorm.DB, userID, clubID uuid.UUID) (Club, error) {
	club, err := Lock(tx, clubID)
	if err != nil {
		return Club{}, err
	}
	membership, err := findActiveMembership(tx, userID, clubID)
	if err != nil {
		return Club{}, err
	}
	err = releaseAdminRole(tx, &club, membership)
	return club, err
}

// changeMembership runs change under the lock of the membership's club.
func (s *Service) changeMembership(ctx context.Context, membershipID uuid.UUID, change func(*gorm.DB, *Club, *Membership) error) (Membership, error) {
	membership, err := FindMembership(s.db.WithContext(ctx), membershipID)
	if err != nil {
		return Membership{}, err
	}
	_, err = s.changeClub(ctx, membership.ClubID, func(tx *gorm.DB, club *Club) error {
		if membership, err = FindMembership(tx, membershipID); err != nil {
			return err
		}
		return change(tx, club, &membership)
	})
	return membership, err
}

func transferOwnership(tx *gorm.DB, club *Club, target Membership) error {
	if target.Status != MembershipActive {
		return apperror.NewInvalidField("role", "can be admin only after the invite is accepted")
	}
	if target.BelongsTo(club.OwnerID) {
		return nil
	}
	if err := checkOwnedClubLimit(tx, *target.UserID); err != nil {
		return err
	}
	return tx.Model(club).Update("owner_id", *target.UserID).Error
}

// releaseAdminRole checks that the club keeps an admin without departing. If
// departing is the owner, the longest-serving other admin becomes the owner.
func releaseAdminRole(tx *gorm.DB, club *Club, departing Membership) error {
	if departing.Role != RoleAdmin {
		return nil
	}
	var successor Membership
	err := selectActiveMemberships(tx, club.ID).Order("created_at").
		Take(&successor, "role = ? AND id <> ?", RoleAdmin, departing.ID).Error
	if database.IsNotFound(err) {
		return newSoleAdminError(*club)
	}
	if err != nil {
		return fmt.Errorf("find another admin: %w", err)
	}
	if !departing.BelongsTo(club.OwnerID) {
		return nil
	}
	return tx.Model(club).Update("owner_id", *successor.UserID).Error
}

func newSoleAdminError(clubs ...Club) error {
	soleAdminError := apperror.New(apperror.SoleAdmin, "a club must keep an admin: transfer admin or delete the club first")
	for _, club := range clubs {
		soleAdminError.Clubs = append(soleAdminError.Clubs, apperror.ClubReference{ID: club.ID, Name: club.Name})
	}
	return soleAdminError
}
