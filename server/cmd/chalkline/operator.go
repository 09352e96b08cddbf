package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/input"
	"chalkline.app/server/internal/subscription"
)

// printClubs lists the clubs of an account, so that an operator can find a club's id.
func printClubs(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error {
	flags := flag.NewFlagSet("clubs", flag.ContinueOnError)
	rawEmail := flags.String("email", "", "a member's email address")
	if err := flags.Parse(args); err != nil {
		return err
	}
	email, err := input.NormalizeEmail(*rawEmail)
	if err != nil {
		return errors.New("--email must be an email address")
	}
	db = db.WithContext(ctx)
	var user auth.User
	if err := db.Take(&user, "email = ?", email).Error; err != nil {
		return fmt.Errorf("find account %s: %w", email, err)
	}
	clubs, err := club.ListForUser(db, user.ID)
	if err != nil {
		return err
	}
	for _, found := range clubs {
		printClub(output, found)
	}
	return nil
}

func setSubscription(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error {
	flags := flag.NewFlagSet("subscription set", flag.ContinueOnError)
	rawClubID := flags.String("club", "", "the club's id")
	rawStatus := flags.String("status", "", "trial, active, canceled or expired")
	rawUntil := flags.String("until", "", "the last day of access as YYYY-MM-DD in UTC, or an RFC 3339 instant")
	if err := flags.Parse(args); err != nil {
		return err
	}
	clubID, err := uuid.Parse(*rawClubID)
	if err != nil {
		return fmt.Errorf("--club %q is not a UUID", *rawClubID)
	}
	status := club.SubscriptionStatus(*rawStatus)
	override := subscription.Override{Status: &status}
	if status != club.StatusExpired {
		periodEnd, err := parsePeriodEnd(*rawUntil)
		if err != nil {
			return err
		}
		if status == club.StatusTrial {
			override.TrialEndsAt = &periodEnd
		} else {
			override.ExpiresAt = &periodEnd
		}
	}
	changed, err := subscription.ApplyOverride(ctx, db, clubID, override)
	if err != nil {
		return err
	}
	printClub(output, changed)
	return nil
}

func parsePeriodEnd(until string) (time.Time, error) {
	if lastDay, err := time.Parse(time.DateOnly, until); err == nil {
		return lastDay.AddDate(0, 0, 1), nil
	}
	instant, err := time.Parse(time.RFC3339, until)
	if err != nil {
		return time.Time{}, fmt.Errorf("--until %q is neither YYYY-MM-DD nor an RFC 3339 instant", until)
	}
	return instant, nil
}

func printClub(output io.Writer, printed club.Club) {
	fmt.Fprintf(output, "%s\t%s\t%q\n", printed.ID, printed.StatusAt(time.Now()), printed.Name)
}
