package mailtest

import (
	"regexp"
	"strings"

	"parwell.app/server/internal/mail"
)

var codeLinePattern = regexp.MustCompile(`(?m)^ +[0-9A-Z]{4}(-[0-9A-Z]{4})+\r?$`)

// FindCode returns the one-time code in a message's text, or "" when it has none.
func FindCode(message mail.Message) string {
	return strings.TrimSpace(codeLinePattern.FindString(message.Text))
}
