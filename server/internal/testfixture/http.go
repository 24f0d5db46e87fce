package testfixture

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

// JSON is a request body.
type JSON = map[string]any

// NewRequest builds an API request from user, or without a token when user is nil. A nil body sends none.
func (f *Fixture) NewRequest(user *User, method, path string, body any) *http.Request {
	f.T.Helper()
	var encoded []byte
	if body != nil {
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(f.T, err)
	}
	request := httptest.NewRequestWithContext(f.Ctx, method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	if user != nil {
		request.Header.Set("Authorization", "Bearer "+user.Token)
	}
	return request
}

// Serve passes a request through the whole API.
func (f *Fixture) Serve(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	f.App.Handler.ServeHTTP(response, request)
	return response
}

// Send builds and serves a request.
func (f *Fixture) Send(user *User, method, path string, body any) *httptest.ResponseRecorder {
	f.T.Helper()
	return f.Serve(f.NewRequest(user, method, path, body))
}

// DecodeResponse requires expectedStatus and returns the decoded body.
func DecodeResponse[T any](t testing.TB, response *httptest.ResponseRecorder, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, response.Body.String())
	var body T
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}
