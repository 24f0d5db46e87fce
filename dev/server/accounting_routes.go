package main

import (
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"parwell.app/server/internal/accounting/accountingtest"
)

const (
	accountingPathPrefix  = "/dev/accounting/"
	defaultAccountingPath = accountingPathPrefix + "demo"
)

type accountingEndpoint struct {
	Path       string `json:"-"`
	URL        string `json:"url"`
	StatusCode int    `json:"statusCode"`
	// Requests is sorted newest first.
	Requests []accountingRequest `json:"items"`
}

type accountingRequest struct {
	Headers    map[string]string `json:"headers"`
	Body       string            `json:"body"`
	StatusCode int               `json:"statusCode"`
}

// addAccountingRoutes serves a separate fake endpoint for each name:
//
//	POST /dev/accounting/{name}         receives an event
//	GET  /dev/accounting/{name}         lists what it received
//	POST /dev/accounting/{name}/status  sets its response from the form field statusCode, 200 or 500
func addAccountingRoutes(mux *http.ServeMux, receiver *accountingtest.Receiver) {
	mux.Handle("POST /dev/accounting/{name}", receiver)
	mux.HandleFunc("GET /dev/accounting/{name}", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(describeAccountingEndpoint(receiver, request, request.URL.Path))
	})
	mux.HandleFunc("POST /dev/accounting/{name}/status", func(writer http.ResponseWriter, request *http.Request) {
		statusCode, _ := strconv.Atoi(request.FormValue("statusCode"))
		if statusCode != http.StatusOK && statusCode != http.StatusInternalServerError {
			http.Error(writer, "statusCode must be 200 or 500", http.StatusBadRequest)
			return
		}
		receiver.SetStatusCode(accountingPathPrefix+request.PathValue("name"), statusCode)
		http.Redirect(writer, request, "/dev", http.StatusSeeOther)
	})
}

func listAccountingEndpoints(receiver *accountingtest.Receiver, request *http.Request) []accountingEndpoint {
	endpoints := []accountingEndpoint{describeAccountingEndpoint(receiver, request, defaultAccountingPath)}
	for _, path := range receiver.ListPaths() {
		if path != defaultAccountingPath {
			endpoints = append(endpoints, describeAccountingEndpoint(receiver, request, path))
		}
	}
	return endpoints
}

func describeAccountingEndpoint(receiver *accountingtest.Receiver, request *http.Request, path string) accountingEndpoint {
	// The page may be opened from a phone, but the server reaches the fake on loopback.
	localAddress, _ := request.Context().Value(http.LocalAddrContextKey).(*net.TCPAddr)
	endpoint := accountingEndpoint{
		Path: path, URL: formatAccountingURL(localAddress.Port, path),
		StatusCode: receiver.GetStatusCode(path), Requests: []accountingRequest{},
	}
	for _, received := range slices.Backward(receiver.ListRequests(path)) {
		headers := map[string]string{}
		for name := range received.Header {
			headers[strings.ToLower(name)] = received.Header.Get(name)
		}
		endpoint.Requests = append(endpoint.Requests, accountingRequest{Headers: headers, Body: string(received.Body), StatusCode: received.StatusCode})
	}
	return endpoint
}

func formatAccountingURL(port int, path string) string {
	return fmt.Sprintf("http://127.0.0.1:%d%s", port, path)
}
