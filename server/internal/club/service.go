package club

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Mailer sends invites.
type Mailer interface {
	SendInvite(ctx context.Context, invite InviteSummary, token string) error
}

// Notifier tells the devices of userIDs that a club has changed. It must not block.
type Notifier interface {
	NotifyClubChanged(clubID uuid.UUID, userIDs []uuid.UUID)
}

// FileStore holds crests. Get returns fs.ErrNotExist for an unknown key.
type FileStore interface {
	Put(ctx context.Context, key, contentType string, content io.ReadSeeker) error
	Get(ctx context.Context, key string) (content []byte, contentType string, err error)
}

// Service implements the club and staff rules.
type Service struct {
	db       *gorm.DB
	now      func() time.Time
	mailer   Mailer
	notifier Notifier
	files    FileStore
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, mailer Mailer, notifier Notifier, files FileStore) *Service {
	return &Service{db: db, now: now, mailer: mailer, notifier: notifier, files: files}
}

// ChangeAsAdmin runs change under the club's lock if userID is an admin, then
// notifies the staff and returns the changed club.
func (s *Service) ChangeAsAdmin(ctx context.Context, userID, clubID uuid.UUID, change func(*gorm.DB, *Club) error) (Club, error) {
	return s.changeClub(ctx, clubID, func(tx *gorm.DB, club *Club) error {
		if err := RequireAdmin(tx, userID, clubID); err != nil {
			return err
		}
		return change(tx, club)
	})
}

// ChangeMember runs a change to userID's account that shows on staff lists, then
// notifies the staff of each club that the user was in.
func (s *Service) ChangeMember(ctx context.Context, userID uuid.UUID, change func() error) error {
	staff, err := ListStaffForUser(s.db.WithContext(ctx), userID)
	if err != nil {
		return err
	}
	if err := change(); err != nil {
		return err
	}
	memberIDsByClubID := map[uuid.UUID][]uuid.UUID{}
	for _, membership := range staff {
		if membership.UserID != nil {
			memberIDsByClubID[membership.ClubID] = append(memberIDsByClubID[membership.ClubID], *membership.UserID)
		}
	}
	for clubID, memberIDs := range memberIDsByClubID {
		s.notifier.NotifyClubChanged(clubID, memberIDs)
	}
	return nil
}

// changeClub runs change under the club's lock. It notifies those who were
// members before it, so that a removed member's devices drop the club at once.
func (s *Service) changeClub(ctx context.Context, clubID uuid.UUID, change func(*gorm.DB, *Club) error) (Club, error) {
	var (
		club      Club
		memberIDs []uuid.UUID
	)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if club, err = Lock(tx, clubID); err != nil {
			return err
		}
		if memberIDs, err = listMemberIDs(tx, clubID); err != nil {
			return err
		}
		return change(tx, &club)
	})
	if err != nil {
		return Club{}, fmt.Errorf("change club: %w", err)
	}
	s.notifier.NotifyClubChanged(clubID, memberIDs)
	return club, nil
}
