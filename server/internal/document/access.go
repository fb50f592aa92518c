package document

import (
	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/problem"
)

// GetSection returns the section that a document of documentType and source belongs to.
func GetSection(documentType api.DocumentType, source api.DocumentSource) api.Section {
	switch {
	case documentType == api.DocumentTypeStocktake:
		return api.SectionStocktake
	case documentType == api.DocumentTypeCashPurchase:
		return api.SectionCashReceipts
	case documentType == api.DocumentTypeDirectNote:
		return api.SectionDirectNote
	case documentType == api.DocumentTypeReceipt && source == api.DocumentSourcePhoto:
		return api.SectionPhotoBill
	case documentType == api.DocumentTypeReceipt && source == api.DocumentSourceEdi:
		return api.SectionEdi
	default:
		return api.SectionWarehouseDocuments
	}
}

// CheckRead returns problem.ErrNotFound for a document of another location, and
// problem.ErrForbidden unless principal has its section or warehouse_documents.
func CheckRead(principal auth.Principal, document api.Document) error {
	if document.LocationID != principal.LocationID {
		return problem.ErrNotFound
	}
	return principal.RequireSection(document.Section, api.SectionWarehouseDocuments)
}

// CheckEdit returns an error unless principal may edit, delete and post document.
func CheckEdit(principal auth.Principal, document api.Document) error {
	if document.LocationID != principal.LocationID {
		return problem.ErrNotFound
	}
	if err := principal.RequireSection(document.Section); err != nil {
		return err
	}
	if document.Section == api.SectionEdi {
		return nil
	}
	return principal.RequireRole(api.RoleManager, api.RoleMerchandiser)
}

// CheckDraft returns an error unless document is a draft that is not being posted.
func CheckDraft(document api.Document) error {
	if document.State != api.DocumentStateDraft {
		return ErrInvalidState.With("state", document.State)
	}
	if document.PostingStatus == api.PostingStatusPending || document.PostingStatus == api.PostingStatusUnknown {
		return ErrPostingInProgress
	}
	return nil
}
