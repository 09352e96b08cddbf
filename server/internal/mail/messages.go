package mail

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/club"
)

var roleDescriptions = map[club.Role]string{
	club.RoleEditor: "As an editor, you can see and change all of the club's exercises, plans and calendar.",
	club.RoleViewer: "As a viewer, you can see all of the club's exercises, plans and calendar.",
}

// SendSignInCode mails a sign-in code and link.
func (s *Sender) SendSignInCode(ctx context.Context, email, code, token string) error {
	return s.send(ctx, content{
		To:      email,
		Subject: "Your Chalkline sign-in code",
		Heading: "Sign in to Chalkline",
		Body:    "Enter this code in the app, or open the link on your phone.",
		Code:    code,
		Action:  "Sign in",
		Link:    s.publicURL + "/open/sign-in/" + token,
		Footer:  "The code and the link work once, for 15 minutes. If you didn't ask for them, you can ignore this email.",
	})
}

// SendConfirmationCode mails the code that confirms an address. It has no link,
// because a link opened on another device would clear the new password.
func (s *Sender) SendConfirmationCode(ctx context.Context, email, code string) error {
	return s.send(ctx, content{
		To:      email,
		Subject: "Confirm your email for Chalkline",
		Heading: "Confirm your email",
		Body:    "Enter this code in the app to confirm that this address is yours.",
		Code:    code,
		Footer:  "The code works once, for 15 minutes. If you didn't sign up for Chalkline, don't pass it on to anyone.",
	})
}

// SendInvite mails an invite's link.
func (s *Sender) SendInvite(ctx context.Context, invite club.InviteSummary, token string) error {
	clubName, inviterName := joinLines(invite.ClubName), joinLines(invite.InviterName)
	if inviterName == "" {
		inviterName = "A coach"
	}
	return s.send(ctx, content{
		To:      invite.InvitedEmail,
		Subject: fmt.Sprintf("You're invited to join %s on Chalkline", clubName),
		Heading: "Join " + clubName,
		Body:    fmt.Sprintf("%s has invited you to the coaching staff of %s. %s", inviterName, clubName, roleDescriptions[invite.Role]),
		Action:  "Accept the invite",
		Link:    s.publicURL + "/open/invite/" + token,
		Footer:  "Open the link on your phone, and sign in with this email address. The invite lasts 14 days.",
	})
}

// SendSupportMessage forwards a user's message to the support address.
func (s *Sender) SendSupportMessage(ctx context.Context, sender auth.User, body string) error {
	return s.send(ctx, content{
		To:      s.supportEmail,
		ReplyTo: sender.Email,
		Subject: "Support request from " + sender.Email,
		Heading: "Support request",
		Body:    body,
		Footer: fmt.Sprintf("From %s <%s>. Address confirmed: %t. User id: %s.",
			joinLines(sender.DisplayName), sender.Email, sender.IsEmailConfirmed, sender.ID),
	})
}

// joinLines puts a name on one line, so that it can neither add a header nor pose as the mail's own text.
func joinLines(name string) string {
	return strings.Join(strings.FieldsFunc(name, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	}), " ")
}
