// Package demo seeds a dental group with months of history, through the server's use cases.
package demo

import (
	"context"
	"fmt"
	"io"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"parwell.app/server/application"
	"parwell.app/server/internal/account"
	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/model"
)

const (
	password   = "parwell-demo"
	randomSeed = 20
)

// seeder holds the state of one seed, which runs in one transaction.
type seeder struct {
	db                 *database.Database
	accounts           *account.Service
	outbox             *mail.Outbox
	accounting         *accounting.Service
	accountingEndpoint string
	// tx is joined by every use case, so setting tx.Now backdates what they write.
	tx     *database.Transaction
	random *rand.Rand

	actorsByEmail     map[string]authorization.Actor
	locationIDsByName map[string]uuid.UUID
	levelsByLocation  map[string][]*stockLevel

	vendorsByID         map[uuid.UUID]vendor
	vendorIDsByCategory map[string]uuid.UUID
	// vendorItemsBySKU holds each variant's price at its default vendor.
	vendorItemsBySKU map[string]*model.VendorItem

	// dayIndex is the workday being simulated, and stepsByDay holds what happens at the start of each.
	dayIndex   int
	stepsByDay map[int][]func() error
}

// Seed creates the demo organization unless it exists, and writes the logins to output.
// An interrupted seed leaves nothing behind, so the next call starts again.
func Seed(ctx context.Context, app *application.Application, accountingEndpoint string, output io.Writer) error {
	err := database.RunWithoutResult(ctx, app.Database, func(tx *database.Transaction) error {
		if err := tx.AcquireLock("demo"); err != nil {
			return err
		}
		ownerCount, err := database.CountRows(tx.Table("users").Where("email = ?", ownerEmail))
		if err != nil {
			return err
		}
		if ownerCount > 0 {
			return updateEndpointPort(tx, accountingEndpoint)
		}
		s := &seeder{
			db: app.Database, accounts: app.Accounts, outbox: app.Mail, tx: tx, random: rand.New(rand.NewPCG(randomSeed, 0)),
			accounting: app.Accounting, accountingEndpoint: accountingEndpoint,
			actorsByEmail:       map[string]authorization.Actor{},
			locationIDsByName:   map[string]uuid.UUID{},
			levelsByLocation:    map[string][]*stockLevel{},
			vendorsByID:         map[uuid.UUID]vendor{},
			vendorIDsByCategory: map[string]uuid.UUID{},
			vendorItemsBySKU:    map[string]*model.VendorItem{},
			stepsByDay:          map[int][]func() error{},
		}
		return s.seedOrganization(database.WithTransaction(ctx, tx))
	})
	if err != nil {
		return fmt.Errorf("seed demo data: %w", err)
	}
	_, err = fmt.Fprintf(output, "Demo logins: %s, %s, %s (password: %s)\n", ownerEmail, managerEmail, staffEmail, password)
	return err
}

func (s *seeder) seedOrganization(ctx context.Context) error {
	zone, err := time.LoadLocation(timeZone)
	if err != nil {
		return fmt.Errorf("load time zone %s: %w", timeZone, err)
	}
	now := s.tx.Now.In(zone)
	workdays := listWorkdays(subtractOfficeTime(now, recentActivityDuration))
	// Users sign up before the clock goes back, since a backdated session would already have expired.
	tokensByEmail, err := s.signUpUsers(ctx)
	if err != nil {
		return err
	}
	s.setClock(workdays[0].Add(openingTime))
	if err := s.createOrganization(ctx, tokensByEmail); err != nil {
		return err
	}
	if err := s.createVendors(ctx); err != nil {
		return err
	}
	if err := s.createCatalog(ctx); err != nil {
		return err
	}
	s.scheduleScriptedSteps(ctx)
	for s.dayIndex = 1; s.dayIndex < workdayCount; s.dayIndex++ {
		if err := s.simulateWorkday(ctx, workdays[s.dayIndex]); err != nil {
			return fmt.Errorf("simulate workday %d: %w", s.dayIndex, err)
		}
	}
	return s.recordRecentActivity(ctx, now)
}

func (s *seeder) setClock(now time.Time) {
	s.tx.Now = now.UTC()
}

// advanceClock moves the clock forward by a random duration between half of maxDuration and all of it.
func (s *seeder) advanceClock(maxDuration time.Duration) {
	duration := maxDuration/2 + time.Duration(s.random.Int64N(int64(maxDuration/2)))
	s.setClock(s.tx.Now.Add(duration.Truncate(time.Second)))
}
