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
	"chalkline.app/server/internal/outbox"
	"chalkline.app/server/internal/secret"
)

const (
	inviteLifetime = 14 * 24 * time.Hour
	// An expired invite stays on the staff list for a while, so that an admin can resend it.
	expiredInviteRetention = 30 * 24 * time.Hour
)

var (
	errInviteExpired    = apperror.New(apperror.InviteExpired, "the invite has expired, or was used or cancelled")
	errMembershipExists = apperror.New(apperror.MembershipExists, "Already on staff")
)

// InviteSummary describes a pending invite to the person who received it.
type InviteSummary struct {
	MembershipID uuid.UUID
	ClubID       uuid.UUID
	ClubName     string
	InviterName  string
	InvitedEmail string
	Role         Role
	ExpiresAt    time.Time
}

// Invite adds a pending membership for a normalized email and queues its mail.
// It replaces an expired invite for the same address.
func (s *Service) Invite(ctx context.Context, userID, clubID uuid.UUID, email string, role Role) (Membership, error) {
	now := s.now()
	invite := Membership{
		ID:              uuid.New(),
		ClubID:          clubID,
		Role:            role,
		Status:          MembershipInvited,
		InvitedEmail:    email,
		InviterID:       &userID,
		InviteExpiresAt: new(now.Add(inviteLifetime)),
		CreatedAt:       now,
	}
	_, err := s.ChangeAsAdmin(ctx, userID, clubID, func(tx *gorm.DB, club *Club) error {
		if err := club.CheckWritable(now); err != nil {
			return err
		}
		if err := selectExpiredInvites(tx, now).Delete(&Membership{}, "club_id = ? AND invited_email = ?", clubID, email).Error; err != nil {
			return err
		}
		otherStaff := tx.Model(&Membership{}).Where("club_id = ? AND status <> ? AND invited_email <> ?", clubID, MembershipRevoked, email)
		limitError := apperror.New(apperror.StaffLimitReached, "a club has at most %d staff, including pending invites", MaxStaffCount)
		if err := checkCountBelow(otherStaff, MaxStaffCount, limitError); err != nil {
			return err
		}
		if err := tx.Create(&invite).Error; err != nil {
			return err
		}
		return outbox.Add(tx, outbox.MailInvite, invite.ID.String())
	})
	if database.IsUniqueViolation(err, "memberships_current_email") {
		return Membership{}, errMembershipExists
	}
	return invite, err
}

// ResendInvite restarts a pending invite's 14 days and queues a mail with a new link.
func (s *Service) ResendInvite(ctx context.Context, userID, membershipID uuid.UUID) (Membership, error) {
	return s.changeMembership(ctx, membershipID, func(tx *gorm.DB, club *Club, invite *Membership) error {
		if err := RequireAdmin(tx, userID, club.ID); err != nil {
			return err
		}
		if err := club.CheckWritable(s.now()); err != nil {
			return err
		}
		if invite.Status != MembershipInvited {
			return errMembershipExists
		}
		err := tx.Model(invite).Updates(map[string]any{
			"inviter_id":        userID,
			"invite_token_hash": nil,
			"invite_expires_at": s.now().Add(inviteLifetime),
		}).Error
		if err != nil {
			return err
		}
		return outbox.Add(tx, outbox.MailInvite, invite.ID.String())
	})
}

// MailInvite generates an invite's token, stores its hash and mails the link.
// It does nothing for an invite that is no longer pending.
func (s *Service) MailInvite(ctx context.Context, membershipID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	invite, err := s.findPendingInvite(db.Where("memberships.id = ?", membershipID))
	if apperror.HasCode(err, apperror.InviteExpired) {
		return nil
	}
	if err != nil {
		return err
	}
	token := secret.GenerateToken()
	if err := db.Model(&Membership{ID: membershipID}).Update("invite_token_hash", secret.HashToken(token)).Error; err != nil {
		return fmt.Errorf("store invite token: %w", err)
	}
	return s.mailer.SendInvite(ctx, invite, token)
}

// GetInvite describes the pending invite that token belongs to.
func (s *Service) GetInvite(ctx context.Context, token string) (InviteSummary, error) {
	return s.findInviteByToken(s.db.WithContext(ctx), token)
}

// AcceptInvite makes userID an active member. Holding the token proves that
// the user owns the invited address, so it also confirms that address.
func (s *Service) AcceptInvite(ctx context.Context, userID uuid.UUID, token string) (Membership, error) {
	var (
		membership Membership
		memberIDs  []uuid.UUID
	)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, userID)
		if err != nil {
			return err
		}
		invite, err := s.lockInviteByToken(tx, token)
		if err != nil {
			return err
		}
		if invite.InvitedEmail != user.Email {
			return apperror.New(apperror.InviteEmailMismatch, "the invite was sent to another address")
		}
		if membership, err = activateInvite(tx, invite.MembershipID, user); err != nil {
			return err
		}
		memberIDs, err = listMemberIDs(tx, invite.ClubID)
		return err
	})
	if err != nil {
		return Membership{}, fmt.Errorf("accept invite: %w", err)
	}
	s.notifier.NotifyClubChanged(membership.ClubID, memberIDs)
	return membership, nil
}

// ExpireInvites discards the tokens of expired invites, and later the invites themselves.
func (s *Service) ExpireInvites(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.now()
	if err := selectExpiredInvites(db, now).Where("invite_token_hash IS NOT NULL").Update("invite_token_hash", nil).Error; err != nil {
		return fmt.Errorf("discard expired invite tokens: %w", err)
	}
	if err := selectExpiredInvites(db, now.Add(-expiredInviteRetention)).Delete(&Membership{}).Error; err != nil {
		return fmt.Errorf("delete expired invites: %w", err)
	}
	return nil
}

func activateInvite(tx *gorm.DB, membershipID uuid.UUID, user auth.User) (Membership, error) {
	if err := checkJoinedClubLimit(tx, user.ID); err != nil {
		return Membership{}, err
	}
	if err := auth.ConfirmEmail(tx, &user); err != nil {
		return Membership{}, err
	}
	err := tx.Model(&Membership{ID: membershipID}).Updates(map[string]any{
		"user_id":           user.ID,
		"status":            MembershipActive,
		"invite_token_hash": nil,
		"invite_expires_at": nil,
	}).Error
	if err != nil {
		return Membership{}, err
	}
	return FindMembership(tx, membershipID)
}

// lockInviteByToken locks the invite's club, and reads the invite again because
// it may have been cancelled in the meantime.
func (s *Service) lockInviteByToken(tx *gorm.DB, token string) (InviteSummary, error) {
	invite, err := s.findInviteByToken(tx, token)
	if err != nil {
		return InviteSummary{}, err
	}
	if _, err := Lock(tx, invite.ClubID); err != nil {
		return InviteSummary{}, err
	}
	return s.findInviteByToken(tx, token)
}

func (s *Service) findInviteByToken(db *gorm.DB, token string) (InviteSummary, error) {
	return s.findPendingInvite(db.Where("invite_token_hash = ?", secret.HashToken(token)))
}

func (s *Service) findPendingInvite(query *gorm.DB) (InviteSummary, error) {
	var invite InviteSummary
	err := query.Table("memberships").
		Select(`memberships.id AS membership_id, club_id, clubs.name AS club_name, invited_email, role,
			invite_expires_at AS expires_at, coalesce(users.display_name, '') AS inviter_name`).
		Joins("JOIN clubs ON clubs.id = club_id LEFT JOIN users ON users.id = inviter_id").
		Take(&invite, "status = ? AND invite_expires_at > ?", MembershipInvited, s.now()).Error
	if database.IsNotFound(err) {
		return InviteSummary{}, errInviteExpired
	}
	if err != nil {
		return InviteSummary{}, fmt.Errorf("find pending invite: %w", err)
	}
	return invite, nil
}

func selectExpiredInvites(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&Membership{}).Where("status = ? AND invite_expires_at <= ?", MembershipInvited, now)
}
