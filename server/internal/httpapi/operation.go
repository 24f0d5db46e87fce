package httpapi

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"parwell.app/server/api"
)

const routeKey = "route"

// operationTable maps a method and a Gin path, such as "GET /stock/:id", to its OpenAPI operation.
type operationTable map[string]*routers.Route

// loadOperations parses the OpenAPI file once for each process.
var loadOperations = sync.OnceValues(parseOperations)

func parseOperations() (operationTable, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationTable{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return operations, nil
}

func resolveOperation(operations operationTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		route, ok := operations[c.Request.Method+" "+c.FullPath()]
		if !ok {
			abortWithError(c, fmt.Errorf("route %s %s is not in the OpenAPI document", c.Request.Method, c.FullPath()))
			return
		}
		c.Set(routeKey, route)
	}
}

func getRoute(c *gin.Context) *routers.Route {
	route, _ := c.MustGet(routeKey).(*routers.Route)
	return route
}
