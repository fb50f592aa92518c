package iiko

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"zapas/internal/connector/inventory"
)

// DefaultCloudURL is the address of the vendor's cloud API in Russia.
const DefaultCloudURL = "https://api-ru.iiko.services"

var cloudTypes = map[inventory.DocumentType]string{
	inventory.TypeWriteoff:   "writeoff_document",
	inventory.TypeTransfer:   "internal_transfer",
	inventory.TypeProduction: "production_document",
	inventory.TypeStocktake:  "incoming_inventory",
}

// CloudConfig holds the credentials of the cloud inventory API. It is not used while APIKey is empty.
type CloudConfig struct {
	URL, APIKey, AppID, ClientSecret string
	// OrganizationIDs maps a department id to its organisation's. A missing one equals the department id.
	OrganizationIDs map[string]string
}

type cloudDocument struct {
	DocumentID, Number string
	Processed, Deleted bool
}

func (d cloudDocument) isPosted() bool { return d.Processed && !d.Deleted }

// CheckUnpost tries the cloud credentials.
func (c *Client) CheckUnpost(ctx context.Context) error {
	return c.logInToCloud(ctx)
}

func (c *Client) logInToCloud(ctx context.Context) error {
	cloud := c.config.Cloud
	if cloud.APIKey == "" {
		return inventory.ErrCannotUnpost
	}
	var result struct{ Token string }
	c.cloudToken = ""
	err := c.sendToCloud(ctx, "/api/v2/access_token",
		map[string]string{"apiKey": cloud.APIKey, "appId": cloud.AppID, "clientSecret": cloud.ClientSecret}, &result)
	c.cloudToken = result.Token
	return describeLoginError(err)
}

func (c *Client) sendToCloud(ctx context.Context, path string, input, result any) error {
	outgoing, err := formatJSON.encode(input)
	if err != nil {
		return err
	}
	outgoing.url, outgoing.bearerToken = strings.TrimRight(cmp.Or(c.config.Cloud.URL, DefaultCloudURL), "/")+path, c.cloudToken
	body, err := c.exchange(ctx, outgoing)
	if errors.Is(err, errUnauthorized) {
		c.cloudToken = ""
	}
	if err != nil {
		return err
	}
	return formatJSON.decode(path, body, result)
}

// callCloud runs action for the type and the organisation of document.
func (c *Client) callCloud(ctx context.Context, document inventory.Document, action string, input map[string]string, result any) error {
	if c.cloudToken == "" {
		if err := c.logInToCloud(ctx); err != nil {
			return err
		}
	}
	input["organizationId"] = cmp.Or(c.config.Cloud.OrganizationIDs[document.DepartmentID], document.DepartmentID)
	return c.sendToCloud(ctx, fmt.Sprintf("/api/inventory/v1/%s/%s", cloudTypes[document.Type], action), input, result)
}

func (c *Client) findInCloud(ctx context.Context, document inventory.Document) ([]cloudDocument, error) {
	firstDay, lastDay := getLookupDays(document)
	var listed []cloudDocument
	err := c.callCloud(ctx, document, "list",
		map[string]string{"from": c.formatTime(firstDay, time.DateOnly), "to": c.formatTime(lastDay, time.DateOnly)}, &listed)
	return slices.DeleteFunc(listed, func(other cloudDocument) bool { return other.Number != document.Number }), err
}

// unpostInCloud takes the id from the cloud's own list, because it may differ from the server's.
func (c *Client) unpostInCloud(ctx context.Context, document inventory.Document) error {
	matches, err := c.findInCloud(ctx, document)
	if err != nil {
		return markNotSent(err)
	}
	index := slices.IndexFunc(matches, cloudDocument.isPosted)
	if index < 0 {
		return inventory.ErrCannotUnpost
	}
	return c.callCloud(ctx, document, "unpost", map[string]string{"documentId": matches[index].DocumentID}, &struct{}{})
}
