package application_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/application"
)

var requiredSettings = map[string]string{
	"DATABASE_URL":      "postgres://database.invalid/parwell",
	"TOKEN_SECRET":      strings.Repeat("t", 32),
	"ENCRYPTION_SECRET": strings.Repeat("e", 32),
	"REDIS_URL":         "redis://redis.invalid",
	"SMTP_HOST":         "smtp.invalid",
	"MAIL_FROM":         "no-reply@parwell.test",
}

func TestParseConfigHasSafeDefaults(t *testing.T) {
	config, err := application.ParseConfig(requiredSettings)

	require.NoError(t, err)
	assert.GreaterOrEqual(t, config.PasswordCost, 12)
	assert.Empty(t, config.TrustedProxies)
	assert.Empty(t, config.AllowedOrigins)
	assert.Empty(t, config.AccountingAllowedNetworks)
}

func TestParseConfigNamesMissingRequiredSetting(t *testing.T) {
	for name := range requiredSettings {
		_, err := application.ParseConfig(lo.OmitByKeys(requiredSettings, []string{name}))

		require.ErrorContains(t, err, name)
	}
}

func TestParseConfigRejectsShortSecretWithoutPrintingIt(t *testing.T) {
	shortSecret := strings.Repeat("s", 31)
	for _, name := range []string{"TOKEN_SECRET", "ENCRYPTION_SECRET"} {
		_, err := application.ParseConfig(lo.Assign(requiredSettings, map[string]string{name: shortSecret}))

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), shortSecret)
	}
}

func TestParseConfigRejectsRetryDelayOfZero(t *testing.T) {
	_, err := application.ParseConfig(lo.Assign(requiredSettings, map[string]string{"RETRY_DELAY": "0s"}))

	require.ErrorContains(t, err, "RETRY_DELAY")
}

func TestParseConfigRejectsAccountingTimeoutOutOfRange(t *testing.T) {
	for _, timeout := range []string{"0s", "61s"} {
		_, err := application.ParseConfig(lo.Assign(requiredSettings, map[string]string{"ACCOUNTING_TIMEOUT": timeout}))

		require.ErrorContains(t, err, "ACCOUNTING_TIMEOUT")
	}
}
