package main

import (
	"encoding/json"
	"net/http"
	"strings"

	"parwell.app/server/application"
	"parwell.app/server/internal/account"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

type memberRequest struct {
	Email       string
	Password    string
	DisplayName string
	model.Grants
}

// addMemberRoute serves POST /dev/members, with which an end-to-end test adds a member to the caller's organization.
func addMemberRoute(app *application.Application) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", app.Handler)
	mux.HandleFunc("POST /dev/members", func(writer http.ResponseWriter, request *http.Request) {
		token, err := createMember(app, request)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(map[string]string{"token": token})
	})
	return mux
}

func createMember(app *application.Application, request *http.Request) (token string, err error) {
	ctx := request.Context()
	owner, err := app.Accounts.Authenticate(ctx, strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "))
	if err != nil {
		return "", err
	}
	var input memberRequest
	if err := json.NewDecoder(request.Body).Decode(&input); err != nil {
		return "", err
	}
	token, err = app.Accounts.SignUp(ctx, account.Credentials{Email: input.Email, Password: input.Password}, input.DisplayName)
	if err != nil {
		return "", err
	}
	user, err := app.Accounts.Authenticate(ctx, token)
	if err != nil {
		return "", err
	}
	_, err = database.RunInTransaction(ctx, app.Database, func(tx *database.Transaction) (*model.Member, error) {
		return account.InsertMember(tx, owner.OrgID, user.UserID, input.Grants)
	})
	return token, err
}
