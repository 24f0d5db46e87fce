// Package accountingtest provides a fake accounting system. Only tests and dev/ import it.
package accountingtest

import (
	"cmp"
	"io"
	"maps"
	"net/http"
	"slices"
	"sync"
)

// maxRequestsPerPath bounds the memory of a development server under load.
const maxRequestsPerPath = 500

// Request is a request that the receiver answered with StatusCode.
type Request struct {
	Header     http.Header
	Body       []byte
	StatusCode int
}

type endpoint struct {
	statusCode int
	requests   []Request
}

// Receiver is an http.Handler on which each path is a separate endpoint. Its zero value responds with 200.
type Receiver struct {
	mutex     sync.Mutex
	endpoints map[string]*endpoint
}

// ServeHTTP records the request and responds with the status code of its path.
func (r *Receiver) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	endpoint := r.getEndpoint(request.URL.Path)
	endpoint.requests = append(endpoint.requests, Request{Header: request.Header, Body: body, StatusCode: endpoint.statusCode})
	endpoint.requests = endpoint.requests[max(len(endpoint.requests)-maxRequestsPerPath, 0):]
	writer.WriteHeader(endpoint.statusCode)
}

// SetStatusCode sets the status code of later responses on path.
func (r *Receiver) SetStatusCode(path string, statusCode int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.getEndpoint(path).statusCode = statusCode
}

// GetStatusCode returns the status code of the next response on path.
func (r *Receiver) GetStatusCode(path string) int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.getEndpoint(path).statusCode
}

// ListRequests returns the latest requests to path, oldest first.
func (r *Receiver) ListRequests(path string) []Request {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.getEndpoint(path).requests)
}

// ListPaths returns the paths that have been used, sorted.
func (r *Receiver) ListPaths() []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Sorted(maps.Keys(r.endpoints))
}

func (r *Receiver) getEndpoint(path string) *endpoint {
	if r.endpoints == nil {
		r.endpoints = map[string]*endpoint{}
	}
	r.endpoints[path] = cmp.Or(r.endpoints[path], &endpoint{statusCode: http.StatusOK})
	return r.endpoints[path]
}
