package club

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/database"
	"chalkline.app/server/internal/input"
	"chalkline.app/server/internal/outbox"
)

const trialDuration = 30 * 24 * time.Hour

// GetFilePrefix returns the prefix of every object store key of a club.
func GetFilePrefix(clubID uuid.UUID) string {
	return "clubs/" + clubID.String() + "/"
}

// Create makes a club with userID as its admin and starts its trial. For a
// club that userID already belongs to, it returns that club unchanged.
func (s *Service) Create(ctx context.Context, userID, clubID uuid.UUID, rawName string) (Club, error) {
	name, err := input.NormalizeText("name", rawName)
	if err != nil {
		return Club{}, err
	}
	// GORM treats a zero primary key as "no condition".
	if clubID == uuid.Nil {
		return Club{}, apperror.NewInvalidField("id", "must not be the nil UUID")
	}
	var club Club
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, userID)
		if err != nil {
			return err
		}
		existing := tx.Limit(1).Find(&club, "id = ? AND id IN (?)", clubID, selectJoinedClubIDs(tx, userID))
		if existing.Error != nil || existing.RowsAffected > 0 {
			return existing.Error
		}
		club, err = s.insertClub(tx, user, clubID, name)
		return err
	})
	if database.IsUniqueViolation(err, "clubs_pkey") {
		return Club{}, apperror.NewForField(apperror.ClubIDTaken, "id", "belongs to another club")
	}
	if err != nil {
		return Club{}, fmt.Errorf("create club: %w", err)
	}
	s.notifier.NotifyClubChanged(clubID, []uuid.UUID{userID})
	return club, nil
}

func (s *Service) insertClub(tx *gorm.DB, owner auth.User, clubID uuid.UUID, name string) (Club, error) {
	if err := checkOwnedClubLimit(tx, owner.ID); err != nil {
		return Club{}, err
	}
	if err := checkJoinedClubLimit(tx, owner.ID); err != nil {
		return Club{}, err
	}
	now := s.now()
	club := Club{
		Subscription: Subscription{SubscriptionStatus: StatusTrial, TrialEndsAt: now.Add(trialDuration)},
		ID:           clubID,
		Name:         name,
		OwnerID:      owner.ID,
		CreatedAt:    now,
	}
	if err := tx.Create(&club).Error; err != nil {
		return Club{}, err
	}
	return club, tx.Create(&Membership{
		ID:           uuid.New(),
		ClubID:       clubID,
		UserID:       &owner.ID,
		Role:         RoleAdmin,
		Status:       MembershipActive,
		InvitedEmail: owner.Email,
		CreatedAt:    now,
	}).Error
}

// Rename changes a club's name.
func (s *Service) Rename(ctx context.Context, userID, clubID uuid.UUID, rawName string) (Club, error) {
	name, err := input.NormalizeText("name", rawName)
	if err != nil {
		return Club{}, err
	}
	return s.ChangeAsAdmin(ctx, userID, clubID, func(tx *gorm.DB, club *Club) error {
		if err := club.CheckWritable(s.now()); err != nil {
			return err
		}
		return tx.Model(club).Update("name", name).Error
	})
}

// Delete removes a club with its staff and documents, and queues the deletion of its files.
func (s *Service) Delete(ctx context.Context, userID, clubID uuid.UUID) error {
	_, err := s.ChangeAsAdmin(ctx, userID, clubID, func(tx *gorm.DB, club *Club) error {
		if err := tx.Delete(club).Error; err != nil {
			return err
		}
		return outbox.Add(tx, outbox.DeleteFiles, GetFilePrefix(clubID))
	})
	return err
}

func checkOwnedClubLimit(tx *gorm.DB, userID uuid.UUID) error {
	return checkCountBelow(tx.Model(&Club{}).Where("owner_id = ?", userID), MaxOwnedClubs,
		apperror.New(apperror.ClubLimitReached, "a user owns at most %d clubs", MaxOwnedClubs))
}

func checkJoinedClubLimit(tx *gorm.DB, userID uuid.UUID) error {
	return checkCountBelow(selectJoinedClubIDs(tx, userID), MaxJoinedClubs,
		apperror.New(apperror.ClubLimitReached, "a user belongs to at most %d clubs", MaxJoinedClubs))
}

// checkCountBelow returns limitError when query matches limit rows or more.
func checkCountBelow(query *gorm.DB, limit int64, limitError error) error {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count rows: %w", err)
	}
	if rowCount >= limit {
		return limitError
	}
	return nil
}
