package httpapi

import (
	"time"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/export"
	"chalkline.app/server/internal/support"
)

// toInstant gives an instant the same form whether it was just created or read back.
func toInstant(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}

func toOptionalInstant(instant *time.Time) *time.Time {
	if instant == nil {
		return nil
	}
	return new(toInstant(*instant))
}

// getValue returns the zero value for an omitted field.
func getValue[T any](optional *T) T {
	if optional == nil {
		return *new(T)
	}
	return *optional
}

func mapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

func toUser(user auth.User) api.User {
	return api.User{
		ID:               user.ID,
		Email:            user.Email,
		DisplayName:      user.DisplayName,
		DefaultSport:     api.Sport(user.DefaultSport),
		IsEmailConfirmed: user.IsEmailConfirmed,
		HasPassword:      user.PasswordHash != "",
		CreatedAt:        toInstant(user.CreatedAt),
	}
}

func toAuthResponse(grant auth.Grant) api.AuthResponse {
	return api.AuthResponse{
		AccessToken:     grant.AccessToken,
		RefreshToken:    grant.RefreshToken,
		User:            toUser(grant.User),
		PasswordCleared: &grant.IsPasswordCleared,
	}
}

func (s *server) toClub(source club.Club) api.Club {
	return api.Club{
		ID:                    source.ID,
		Name:                  source.Name,
		OwnerID:               source.OwnerID,
		TrialEndsAt:           toInstant(source.TrialEndsAt),
		SubscriptionStatus:    api.SubscriptionStatus(source.StatusAt(s.Now())),
		SubscriptionExpiresAt: toOptionalInstant(source.SubscriptionExpiresAt),
		CrestVersion:          source.CrestVersion,
	}
}

func toMembership(membership club.Membership) api.Membership {
	return api.Membership{
		ID:              membership.ID,
		ClubID:          membership.ClubID,
		UserID:          membership.UserID,
		Role:            api.Role(membership.Role),
		Status:          api.MembershipStatus(membership.Status),
		InvitedEmail:    membership.InvitedEmail,
		DisplayName:     membership.DisplayName,
		InviteExpiresAt: toOptionalInstant(membership.InviteExpiresAt),
	}
}

func toInviteSummary(invite club.InviteSummary) api.InviteSummary {
	return api.InviteSummary{
		ClubID:       invite.ClubID,
		ClubName:     invite.ClubName,
		InviterName:  invite.InviterName,
		InvitedEmail: invite.InvitedEmail,
		Role:         api.Role(invite.Role),
		ExpiresAt:    toInstant(invite.ExpiresAt),
	}
}

func toExport(source export.Export) api.ClubExport {
	return api.ClubExport{
		ID:                   source.ID,
		ClubID:               source.ClubID,
		Status:               api.ClubExportStatus(source.Status),
		CreatedAt:            toInstant(source.CreatedAt),
		DownloadURL:          source.DownloadURL,
		DownloadURLExpiresAt: toOptionalInstant(source.DownloadURLExpiresAt),
	}
}

func toSupportMessage(message support.Message) api.SupportMessage {
	return api.SupportMessage{ID: message.ID, UserID: message.UserID, Body: message.Body, CreatedAt: toInstant(message.CreatedAt)}
}
