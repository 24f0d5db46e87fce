package application

import (
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength      = 32
	maxAccountingTimeout = time.Minute
)

// Config holds the server's settings. The secrets have no default.
type Config struct {
	// Host is the address to listen on. Empty means every interface.
	Host                   string   `env:"LISTEN_HOST"`
	Port                   int      `env:"PORT" envDefault:"8080"`
	DatabaseURL            string   `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	TokenSecret            string   `env:"TOKEN_SECRET,notEmpty"`
	EncryptionSecret       string   `env:"ENCRYPTION_SECRET,notEmpty"`
	PasswordCost           int      `env:"PASSWORD_COST" envDefault:"12"`
	AddressAttemptLimit    int      `env:"ADDRESS_ATTEMPT_LIMIT" envDefault:"300"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
	AllowedOrigins         []string `env:"ALLOWED_ORIGINS"`

	RedisURL           string        `env:"REDIS_URL,notEmpty"`
	QueueName          string        `env:"QUEUE_NAME" envDefault:"parwell"`
	QueuePollInterval  time.Duration `env:"QUEUE_POLL_INTERVAL" envDefault:"1s"`
	OutboxScanInterval time.Duration `env:"OUTBOX_SCAN_INTERVAL" envDefault:"30s"`
	// RetryDelay is the delay after a delivery's first failure. It doubles with each further one, up to MaxRetryDelay.
	RetryDelay    time.Duration `env:"RETRY_DELAY" envDefault:"15s"`
	MaxRetryDelay time.Duration `env:"MAX_RETRY_DELAY" envDefault:"5m"`

	SMTPHost     string `env:"SMTP_HOST,notEmpty"`
	SMTPPort     int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	MailFrom     string `env:"MAIL_FROM,notEmpty"`

	AccountingTimeout time.Duration `env:"ACCOUNTING_TIMEOUT" envDefault:"10s"`
	// AccountingAllowedNetworks lists the non-public networks in which any organization's endpoint may be.
	AccountingAllowedNetworks []netip.Prefix `env:"ACCOUNTING_ALLOWED_NETWORKS"`
	// AccountingCertificateAuthorities holds the PEM content of the named file.
	AccountingCertificateAuthorities string `env:"ACCOUNTING_CA_FILE,file"`
}

// ParseConfig reads the settings from environment, which maps variable names to values.
func ParseConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	if len(config.TokenSecret) < minSecretLength || len(config.EncryptionSecret) < minSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET and ENCRYPTION_SECRET must each have at least %d characters", minSecretLength)
	}
	if min(config.QueuePollInterval, config.OutboxScanInterval, config.RetryDelay, config.MaxRetryDelay) <= 0 {
		return Config{}, errors.New("QUEUE_POLL_INTERVAL, OUTBOX_SCAN_INTERVAL, RETRY_DELAY and MAX_RETRY_DELAY must be positive")
	}
	if config.AccountingTimeout <= 0 || config.AccountingTimeout > maxAccountingTimeout {
		return Config{}, fmt.Errorf("ACCOUNTING_TIMEOUT must be positive and at most %s", maxAccountingTimeout)
	}
	return config, nil
}
