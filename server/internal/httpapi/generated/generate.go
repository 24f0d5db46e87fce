// Package generated holds the types and Gin bindings generated from the OpenAPI file.
package generated

//go:generate go tool -modfile=../../../tools/go.mod oapi-codegen -config config.yaml ../../../api/openapi.yaml
