package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

var httpClient = &http.Client{Transport: &http.Transport{}}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Client calls the API as one user and validates every response against openapi.yaml.
type Client struct {
	// User is the row as it was created. It is nil for an anonymous client.
	*model.User
	Token  string
	Server *Server
}

// Response is a response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// Object is a JSON object, for request bodies.
type Object = map[string]any

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Server: s}
}

// UseServer returns the same user's client for another instance.
func (c *Client) UseServer(server *Server) *Client {
	return &Client{User: c.User, Token: c.Token, Server: server}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.SendJSON(http.MethodDelete, path, nil) }

// Post sends body, which may be nil, as JSON.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body, which may be nil, as JSON.
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body, which may be nil, as JSON.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.Send(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.Server.T, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(encoded))
}

// Send sends any request. header and body may be nil.
func (c *Client) Send(method, path string, header http.Header, body io.Reader) *Response {
	t := c.Server.T
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, body)
	require.NoError(t, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	response.validateContract(request)
	return response
}

func (r *Response) validateContract(request *http.Request) {
	contractRouter, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := contractRouter.FindRoute(request)
	require.NoError(r.t, err, "%s %s is not in openapi.yaml", request.Method, request.URL.Path)

	validation := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json")},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), validation.SetBodyBytes(r.Body)))
}

// RequireSuccess ends the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, string(r.Body))
	return r
}

// Decode requires a successful response and returns its body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}

// AssertProblem asserts that the response is an error with expectedCode and that code's status.
func (r *Response) AssertProblem(expectedCode apperror.Code) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedCode.GetHTTPStatus(), r.Status, string(r.Body))
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	assert.Equal(r.t, api.ErrorCode(expectedCode), problem.Code)
	return problem
}

// AssertFieldError asserts that the response is a 422 that reports expectedCode against field.
func (r *Response) AssertFieldError(field string, expectedCode apperror.Code) api.FieldError {
	r.t.Helper()
	require.Equal(r.t, http.StatusUnprocessableEntity, r.Status, string(r.Body))
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	for _, fieldError := range problem.Errors {
		if fieldError.Field == field && fieldError.Code == api.ErrorCode(expectedCode) {
			return fieldError
		}
	}
	require.Failf(r.t, "field error is missing", "expected %s on %s in %s", expectedCode, field, r.Body)
	return api.FieldError{}
}
