package team

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/onetimecode"
	"parwell.app/server/internal/ratelimit"
)

const (
	codeGroupCount   = 3
	codeLifetimeDays = 7
	// These limits keep an organization from using the mail server for bulk mail.
	maxCodesPerAddressPerHour      = 10
	maxCodesPerOrganizationPerHour = 500
)

const existingMembershipNotice = "Your account already belongs to another organization, and it can be in only one. " +
	"If you no longer need that one, first choose Delete my account in Settings. Otherwise, ask for an invitation to another email address."

// IssuedInvitation is an invitation with its new code, which cannot be read again.
type IssuedInvitation struct {
	Invitation
	Code string
}

// issueCode gives a new or existing invitation a new code, and stores, mails and logs it.
func (s Invitations) issueCode(ctx context.Context, tx *database.Transaction, caller admin, invitation *model.Invitation, action string) (IssuedInvitation, error) {
	limitKey := "invite:" + caller.OrgID.String()
	err := ratelimit.RecordAttempt(database.WithTransaction(ctx, tx), s.Database,
		ratelimit.Limit{Key: limitKey + " " + invitation.Email, MaxAttempts: maxCodesPerAddressPerHour, Window: time.Hour},
		ratelimit.Limit{Key: limitKey, MaxAttempts: maxCodesPerOrganizationPerHour, Window: time.Hour})
	if err != nil {
		return IssuedInvitation{}, err
	}
	code := onetimecode.Generate(codeGroupCount)
	invitation.InviterID, invitation.CodeDigest = caller.MemberID, onetimecode.ComputeDigest(s.Keyring, invitation.Email, code)
	invitation.SentAt, invitation.ExpiresAt = tx.Now, tx.Now.AddDate(0, 0, codeLifetimeDays)
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(invitation).Error; err != nil {
		return IssuedInvitation{}, fmt.Errorf("store invitation %s: %w", invitation.ID, err)
	}
	inviter, err := findInviter(tx, invitation)
	if err != nil {
		return IssuedInvitation{}, err
	}
	issued := IssuedInvitation{Invitation: caller.buildInvitationView(invitation, inviter, tx.Now), Code: code}
	if err := s.mailCode(tx, issued); err != nil {
		return IssuedInvitation{}, err
	}
	entry := newInvitationEntry(invitation, action)
	entry.After = describeGrants(invitation.Grants, caller.locations)
	return issued, activity.AppendEntry(tx, caller.Actor, entry)
}

func (s Invitations) mailCode(tx *database.Transaction, issued IssuedInvitation) error {
	organization, err := database.FindOne[model.Organization](tx.Where("id = ?", issued.OrgID))
	if err != nil {
		return err
	}
	introduction := []string{
		fmt.Sprintf("%s has invited you to join %s on Parwell, the app your team uses to track stock and order supplies.", issued.InviterName, organization.Name),
	}
	// Only the mail says this, so that an admin cannot learn who belongs to other organizations.
	membershipCount, err := database.CountRows(tx.Table("members").Where("active AND user_id = (SELECT id FROM users WHERE email = ?)", issued.Email))
	if err != nil {
		return err
	}
	if membershipCount > 0 {
		introduction = append(introduction, existingMembershipNotice)
	}
	message, err := mail.ComposeCodeMessage(issued.Email, mail.CodeContent{
		Subject: fmt.Sprintf("Join %s on Parwell", organization.Name),
		Introduction: append(introduction,
			fmt.Sprintf(`Open the Parwell app and choose "I have an invitation code". Create an account with %s, or sign in if you have one, and enter:`, issued.Email)),
		Code:     issued.Code,
		Footnote: fmt.Sprintf("The code works once, for %d days, and only with this email address. If you weren't expecting it, you can ignore this email.", codeLifetimeDays),
	})
	if err != nil {
		return err
	}
	return s.Mail.Add(tx, message)
}
