package account_test

import (
	"errors"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/ratelimit"
	"parwell.app/server/internal/testfixture"
)

func signInFrom(f *testfixture.Fixture, clientAddress, email, password string) error {
	_, err := f.App.Accounts.SignIn(f.Ctx, account.Credentials{Email: email, Password: password, ClientAddress: clientAddress})
	return err
}

func failOwnerSignIns(f *testfixture.Fixture, clientAddress string, failureCount int) {
	f.T.Helper()
	for range failureCount {
		require.ErrorIs(f.T, signInFrom(f, clientAddress, f.Owner.Email, "incorrect"), account.ErrInvalidCredentials)
	}
}

func TestSignInIgnoresCaseAndOuterSpacesOfEmail(t *testing.T) {
	f := testfixture.New(t)

	token, err := f.App.Accounts.SignIn(f.Ctx, account.Credentials{Email: " " + strings.ToUpper(f.Owner.Email), Password: testfixture.Password})

	require.NoError(t, err)
	actor, err := f.App.Accounts.Authenticate(f.Ctx, token)
	require.NoError(t, err)
	assert.Equal(t, f.Owner.MemberID, actor.MemberID)
}

func TestSignInReportsUnknownEmailAsIncorrectPassword(t *testing.T) {
	f := testfixture.New(t)

	require.ErrorIs(t, signInFrom(f, "client", "nobody@example.test", testfixture.Password), account.ErrInvalidCredentials)
}

func TestSignUpRejectsAddressThatCannotReceiveMail(t *testing.T) {
	f := testfixture.New(t)

	for _, email := range []string{"sam@example.test.", "sam..o@example.test", "sam,o@example.test"} {
		_, err := f.App.Accounts.SignUp(f.Ctx, account.Credentials{Email: email, Password: testfixture.Password}, "Sam")

		testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "email")
	}
}

func TestSignUpRejectsTakenEmail(t *testing.T) {
	f := testfixture.New(t)

	_, err := f.App.Accounts.SignUp(f.Ctx, account.Credentials{Email: strings.ToUpper(f.Owner.Email), Password: "another password"}, "Pat")

	testfixture.RequireRefusedField(t, err, account.ErrEmailTaken, "email")
}

func TestSignUpMeasuresPasswordInBytes(t *testing.T) {
	f := testfixture.New(t)

	_, err := f.App.Accounts.SignUp(f.Ctx, account.Credentials{Email: "pat@example.test", Password: strings.Repeat("é", 37)}, "Pat")

	testfixture.RequireRefusedField(t, err, apperror.ErrInvalidInput, "password")
}

func TestSignInRejectsSuffixAfter72BytePassword(t *testing.T) {
	f := testfixture.New(t)
	email, password := "pat@example.test", strings.Repeat("p", 72)
	_, err := f.App.Accounts.SignUp(f.Ctx, account.Credentials{Email: email, Password: password}, "Pat")
	require.NoError(t, err)

	require.NoError(t, signInFrom(f, "client", email, password))
	require.ErrorIs(t, signInFrom(f, "client", email, password+"x"), account.ErrInvalidCredentials)
}

func TestSignInIsBlockedFor15MinutesAfterTenFailures(t *testing.T) {
	f := testfixture.New(t)
	failOwnerSignIns(f, "client", 10)

	require.ErrorIs(t, signInFrom(f, "client", f.Owner.Email, testfixture.Password), ratelimit.ErrRateLimited)
	f.Clock.Advance(15 * time.Minute)
	require.NoError(t, signInFrom(f, "client", f.Owner.Email, testfixture.Password))
}

func TestSignInFailuresFromOneAddressDoNotBlockAnother(t *testing.T) {
	f := testfixture.New(t)
	failOwnerSignIns(f, "first client", 10)

	require.NoError(t, signInFrom(f, "second client", f.Owner.Email, testfixture.Password))
}

func TestSignInIsBlockedAfter100FailuresAcrossAddresses(t *testing.T) {
	f := testfixture.New(t)
	for index := range 10 {
		failOwnerSignIns(f, strconv.Itoa(index), 10)
	}

	require.ErrorIs(t, signInFrom(f, "new client", f.Owner.Email, "incorrect"), ratelimit.ErrRateLimited)
}

func TestSuccessfulSignInResetsFailureCount(t *testing.T) {
	f := testfixture.New(t)
	failOwnerSignIns(f, "client", 9)
	require.NoError(t, signInFrom(f, "client", f.Owner.Email, testfixture.Password))

	failOwnerSignIns(f, "client", 10)
}

func TestSignInLimitHoldsForConcurrentAttempts(t *testing.T) {
	f := testfixture.New(t)

	results := testfixture.CallConcurrently(16, func(int) error { return signInFrom(f, "client", f.Owner.Email, "incorrect") })

	assert.Equal(t, 10, lo.CountBy(results, func(err error) bool { return errors.Is(err, account.ErrInvalidCredentials) }))
}
