package account_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	f := testfixture.New(t)
	otherToken, err := f.App.Accounts.SignIn(f.Ctx, account.Credentials{Email: f.Owner.Email, Password: testfixture.Password})
	require.NoError(t, err)

	require.NoError(t, f.App.Accounts.SignOut(f.Ctx, f.Owner.Actor))

	_, err = f.App.Accounts.Authenticate(f.Ctx, f.Owner.Token)
	require.ErrorIs(t, err, account.ErrUnauthenticated)
	_, err = f.App.Accounts.Authenticate(f.Ctx, otherToken)
	require.NoError(t, err)
}

func TestSessionExpiresAfter90Days(t *testing.T) {
	f := testfixture.New(t)

	f.Clock.Advance(90*24*time.Hour - time.Second)
	_, errBeforeExpiry := f.App.Accounts.Authenticate(f.Ctx, f.Owner.Token)
	f.Clock.Advance(time.Second)
	_, errAtExpiry := f.App.Accounts.Authenticate(f.Ctx, f.Owner.Token)

	require.NoError(t, errBeforeExpiry)
	require.ErrorIs(t, errAtExpiry, account.ErrUnauthenticated)
}

func TestAuthenticateRejectsTokenWithoutValidSignature(t *testing.T) {
	f := testfixture.New(t)
	claims := jwt.RegisteredClaims{ID: f.Owner.SessionID.String(), ExpiresAt: jwt.NewNumericDate(f.Clock.Now().Add(time.Hour))}
	tokens := map[string]string{
		"empty":        "",
		"session id":   claims.ID,
		"other secret": lo.Must(jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret"))),
		"unsigned":     lo.Must(jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)),
	}
	for name, token := range tokens {
		_, err := f.App.Accounts.Authenticate(f.Ctx, token)

		require.ErrorIs(t, err, account.ErrUnauthenticated, name)
	}
}

func TestInactiveMemberCanNeitherAuthenticateNorSignIn(t *testing.T) {
	f := testfixture.New(t)
	staff := f.CreateStaff(f.LocationID)
	require.NoError(t, f.DB.Query(f.Ctx).Model(&model.Member{ID: staff.MemberID}).Update("active", false).Error)

	_, err := f.App.Accounts.Authenticate(f.Ctx, staff.Token)

	require.ErrorIs(t, err, account.ErrMemberDeactivated)
	require.ErrorIs(t, signInFrom(f, "client", staff.Email, testfixture.Password), account.ErrMemberDeactivated)
}
