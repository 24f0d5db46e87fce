// Package propertytest runs property tests that draw the same values on every run. Only tests import it.
package propertytest

import (
	"flag"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// Check verifies property on caseCount cases from a fixed seed.
// The flags -rapid.seed and -rapid.checks override both, to explore further.
func Check(t *testing.T, caseCount int, property func(*rapid.T)) {
	t.Helper()
	setFlagDefault(t, "rapid.seed", "1")
	setFlagDefault(t, "rapid.checks", strconv.Itoa(caseCount))
	setFlagDefault(t, "rapid.nofailfile", "true")
	rapid.Check(t, property)
}

// setFlagDefault sets a flag for the duration of the test, unless the command line has changed it.
func setFlagDefault(t *testing.T, name, value string) {
	t.Helper()
	option := flag.Lookup(name)
	if option.Value.String() != option.DefValue {
		return
	}
	require.NoError(t, option.Value.Set(value))
	t.Cleanup(func() { require.NoError(t, option.Value.Set(option.DefValue)) })
}
