package purchasing

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/ratelimit"
)

// maxMailsPerDay keeps a free account from sending mail in bulk through the server.
const maxMailsPerDay = 200

// SendInput holds the options of marking an order as sent. A nil ExpectedDate keeps the order's date.
type SendInput struct {
	ExpectedDate  *time.Time
	EmailToVendor bool
}

// SendOrder marks an approved order as sent. When asked, it queues a mail with the PDF to the vendor.
func SendOrder(ctx context.Context, db *database.Database, outbox *mail.Outbox, actor authorization.Actor, target Target, input SendInput) (*Order, error) {
	return runStep(ctx, db, actor, target, ActionSend, func(s *step) error {
		if input.ExpectedDate != nil {
			s.setExpectedDate(input.ExpectedDate)
		}
		if !input.EmailToVendor {
			return nil
		}
		if err := recordVendorMail(database.WithTransaction(ctx, s.tx), db, actor); err != nil {
			return err
		}
		message, err := s.composeVendorMessage()
		if err != nil {
			return err
		}
		s.entry.After["emailedTo"] = message.To
		return outbox.Add(s.tx, message)
	})
}

func recordVendorMail(ctx context.Context, db *database.Database, actor authorization.Actor) error {
	err := ratelimit.RecordAttempt(ctx, db, ratelimit.Limit{Key: "order-mail:" + actor.OrgID.String(), MaxAttempts: maxMailsPerDay, Window: 24 * time.Hour})
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal.WithMessage(fmt.Sprintf("You can email %d orders a day. Send this PDF yourself, or try again tomorrow.", maxMailsPerDay))
	}
	return err
}

// composeVendorMessage directs replies to the member who sends the order.
func (s *step) composeVendorMessage() (mail.Message, error) {
	printed, err := loadPrintedOrder(s.tx.DB, s.order)
	if err != nil {
		return mail.Message{}, err
	}
	if !mail.IsValidAddress(printed.vendor.Email) {
		return mail.Message{}, apperror.NewFieldError("emailToVendor", printed.vendor.Name+" has no valid email address. Add one, or send the PDF yourself.")
	}
	sender, err := database.FindOne[model.Member](s.tx.Where("id = ?", s.actor.MemberID))
	if err != nil {
		return mail.Message{}, err
	}
	file, err := printed.renderPDF()
	if err != nil {
		return mail.Message{}, err
	}
	refNo, organizationName := s.order.RefNo, printed.organization.Name
	message := mail.ComposeTextMessage(printed.vendor.Email, fmt.Sprintf("Purchase order %s from %s", refNo, organizationName),
		fmt.Sprintf("Hello %s,", cmp.Or(printed.vendor.ContactName, printed.vendor.Name)),
		fmt.Sprintf("Purchase order %s is attached. It totals %s and ships to %s.",
			refNo, s.actor.Currency.FormatForDisplay(s.order.Total), printed.destination.Name),
		"Please reply to confirm it, and quote its number on the packing slip and the invoice.",
		sender.DisplayName+", "+organizationName,
	)
	message.ReplyTo = sender.Email
	message.Attachments = []mail.Attachment{{Name: file.Name, Content: file.Content}}
	return message, nil
}
