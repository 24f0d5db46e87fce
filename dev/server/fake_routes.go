package main

import (
	_ "embed"
	"encoding/json"
	"html/template"
	"net/http"
	"slices"
	"strings"

	"github.com/samber/lo"

	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/mail/mailtest"
)

//go:embed fakes.html
var pageSource string

var pageTemplate = template.Must(template.New("fakes").Parse(pageSource))

type receivedMail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
	// Code is the one-time code in Text, or empty.
	Code            string   `json:"code"`
	AttachmentNames []string `json:"attachmentNames"`
}

// addFakeRoutes serves what the fakes received: as a page at /dev, and as JSON at /dev/mail?to=.
func addFakeRoutes(api http.Handler, fakes *fakeServices) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.HandleFunc("GET /dev", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "text/html; charset=utf-8")
		_ = pageTemplate.Execute(writer, map[string]any{
			"Mails":               listReceivedMail(fakes.smtp, request.FormValue("to")),
			"AccountingEndpoints": listAccountingEndpoints(&fakes.accounting, request),
		})
	})
	mux.HandleFunc("GET /dev/mail", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(map[string]any{"items": listReceivedMail(fakes.smtp, request.FormValue("to"))})
	})
	addAccountingRoutes(mux, &fakes.accounting)
	return mux
}

// listReceivedMail returns the mail to recipient, or all mail when recipient is empty, newest first.
func listReceivedMail(smtp *mailtest.Server, recipient string) []receivedMail {
	mails := []receivedMail{}
	for _, message := range slices.Backward(smtp.ListMessages()) {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			mails = append(mails, receivedMail{
				To: message.To, Subject: message.Subject, Text: message.Text, HTML: message.HTML, Code: mailtest.FindCode(message),
				AttachmentNames: lo.Map(message.Attachments, func(attachment mail.Attachment, _ int) string { return attachment.Name }),
			})
		}
	}
	return mails
}
