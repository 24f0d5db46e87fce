// Package api holds the OpenAPI contract of the Parwell server.
package api

import _ "embed"

// Document is the OpenAPI file, against which requests are validated.
//
//go:embed openapi.yaml
var Document []byte
