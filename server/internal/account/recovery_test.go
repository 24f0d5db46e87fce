package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/mail/mailtest"
	"parwell.app/server/internal/ratelimit"
	"parwell.app/server/internal/testfixture"
)

const (
	replacementPassword = "a different password"
	incorrectResetCode  = "0000-0000"
)

func requestResetCode(f *testfixture.Fixture, email string) string {
	f.T.Helper()
	require.NoError(f.T, f.App.Accounts.RequestPasswordReset(f.Ctx, email, ""))
	messages := f.DeliverMail()
	require.Len(f.T, messages, 1)
	return mailtest.FindCode(messages[0])
}

func resetPassword(f *testfixture.Fixture, email, code string) error {
	return f.App.Accounts.ResetPassword(f.Ctx, account.Credentials{Email: email, Password: replacementPassword}, code)
}

func TestResetReplacesPassword(t *testing.T) {
	f := testfixture.New(t)

	require.NoError(t, resetPassword(f, f.Owner.Email, requestResetCode(f, f.Owner.Email)))

	require.ErrorIs(t, signInFrom(f, "", f.Owner.Email, testfixture.Password), account.ErrInvalidCredentials)
	require.NoError(t, signInFrom(f, "", f.Owner.Email, replacementPassword))
}

func TestResetRevokesEverySession(t *testing.T) {
	f := testfixture.New(t)

	require.NoError(t, resetPassword(f, f.Owner.Email, requestResetCode(f, f.Owner.Email)))

	assert.Zero(t, f.CountRows("sessions"))
}

func TestResetUnblocksSignIn(t *testing.T) {
	f := testfixture.New(t)
	failOwnerSignIns(f, "", 10)

	require.NoError(t, resetPassword(f, f.Owner.Email, requestResetCode(f, f.Owner.Email)))

	require.NoError(t, signInFrom(f, "", f.Owner.Email, replacementPassword))
}

func TestConcurrentResetsUseCodeOnce(t *testing.T) {
	f := testfixture.New(t)
	code := requestResetCode(f, f.Owner.Email)

	results := testfixture.CallConcurrently(3, func(int) error { return resetPassword(f, f.Owner.Email, code) })

	assert.ElementsMatch(t, []error{nil, account.ErrInvalidResetCode, account.ErrInvalidResetCode}, results)
}

func TestResetCodeExpiresAfterOneHour(t *testing.T) {
	f := testfixture.New(t)
	code := requestResetCode(f, f.Owner.Email)
	f.Clock.Advance(time.Hour)

	require.ErrorIs(t, resetPassword(f, f.Owner.Email, code), account.ErrInvalidResetCode)
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	for failureCount, expectedErr := range map[int]error{4: nil, 5: account.ErrInvalidResetCode} {
		f := testfixture.New(t)
		code := requestResetCode(f, f.Owner.Email)
		for range failureCount {
			require.ErrorIs(t, resetPassword(f, f.Owner.Email, incorrectResetCode), account.ErrInvalidResetCode)
		}

		require.ErrorIs(t, resetPassword(f, f.Owner.Email, code), expectedErr, "after %d failures", failureCount)
	}
}

func TestNewResetCodeReplacesExhaustedOne(t *testing.T) {
	f := testfixture.New(t)
	firstCode := requestResetCode(f, f.Owner.Email)
	for range 5 {
		require.Error(t, resetPassword(f, f.Owner.Email, incorrectResetCode))
	}

	secondCode := requestResetCode(f, f.Owner.Email)

	require.ErrorIs(t, resetPassword(f, f.Owner.Email, firstCode), account.ErrInvalidResetCode)
	require.NoError(t, resetPassword(f, f.Owner.Email, secondCode))
}

func TestResetCodeWorksOnlyForItsAddress(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)
	requestResetCode(f, f.Owner.Email)

	require.ErrorIs(t, resetPassword(f, f.Owner.Email, requestResetCode(f, staff.Email)), account.ErrInvalidResetCode)
}

func TestResetRequestForUnknownAddressWritesSameRowsAndSendsNothing(t *testing.T) {
	f := testfixture.New(t)

	require.NoError(t, f.App.Accounts.RequestPasswordReset(f.Ctx, "unknown@example.test", ""))

	assert.Equal(t, 1, f.CountRows("password_resets"))
	assert.Equal(t, 1, f.CountRows("pending_mails"))
	assert.Empty(t, f.DeliverMail())
}

func TestResetRequestsAreLimitedAlikeForKnownAndUnknownAddress(t *testing.T) {
	f := testfixture.New(t)

	for _, email := range []string{f.Owner.Email, "unknown@example.test"} {
		for range 5 {
			require.NoError(t, f.App.Accounts.RequestPasswordReset(f.Ctx, email, ""))
		}
		require.ErrorIs(t, f.App.Accounts.RequestPasswordReset(f.Ctx, email, ""), ratelimit.ErrRateLimited)
	}
}

func TestCleanupDeletesOnlyExpiredResetCodes(t *testing.T) {
	f := testfixture.New(t)
	requestResetCode(f, f.CreateStaff(f.LocationID).Email)
	f.Clock.Advance(time.Hour)
	code := requestResetCode(f, f.Owner.Email)

	require.NoError(t, account.DeleteExpiredResetCodes(f.Ctx, f.DB))

	assert.Equal(t, 1, f.CountRows("password_resets"))
	require.NoError(t, resetPassword(f, f.Owner.Email, code))
}
