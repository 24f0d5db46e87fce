package application

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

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
	return config, nil
}
