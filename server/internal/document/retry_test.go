package document_test

import (
	"testing"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"zapas/api"
	"zapas/internal/document"
	"zapas/internal/posting"
	"zapas/internal/testrecords"
)

func editComment(f *testrecords.Fixture, base api.Document, comment string) (api.Document, error) {
	base.Comment = comment
	return f.TrySave(f.Manager, base.ID, document.ToInput(base))
}

func TestStaleEditIsAConflict(t *testing.T) {
	f := createFixture(t)
	draft := f.Save(f.BuildReceipt())
	_, err := editComment(f, draft, "first")
	f.RequireNoError(err)

	_, err = editComment(f, draft, "second")

	f.ExpectError(err, document.ErrVersionConflict)
	if actual := getDocument(f, draft.ID); actual.Comment != "first" || actual.Version != 2 {
		t.Errorf("stored = %q at version %d, expected first at 2", actual.Comment, actual.Version)
	}
}

func TestEditWithoutVersionIsAConflict(t *testing.T) {
	f := createFixture(t)
	input := f.BuildReceipt()
	draft := f.Save(input)
	input.Comment = "changed"

	_, err := f.TrySave(f.Manager, draft.ID, input)

	f.ExpectError(err, document.ErrVersionConflict)
}

func TestConcurrentIdenticalWritesCreateOneVersion(t *testing.T) {
	f := createFixture(t)
	id, line := uuid.New(), testrecords.BuildLine(f.CreateItem("Salt", api.UnitKg), "1.255", "103")
	input := api.DocumentInput{Type: api.DocumentTypeConsumption, Date: testrecords.Date, Lines: []api.DocumentLine{line}}
	var group errgroup.Group

	for range 6 {
		group.Go(func() error {
			_, err := f.TrySave(f.Manager, id, input)
			return err
		})
	}

	f.RequireNoError(group.Wait())
	if actual := getDocument(f, id); actual.Version != 1 || actual.Number != "1" {
		t.Errorf("version = %d, number = %q; expected 1 and 1", actual.Version, actual.Number)
	}
}

func TestRepeatedOperationReturnsItsFirstResult(t *testing.T) {
	f := createFixture(t)
	input := f.BuildReceipt()
	input.OperationID = new(uuid.New())
	draft := f.Save(input)
	_, err := editComment(f, draft, "a colleague's edit")
	f.RequireNoError(err)

	replayed, err := f.TrySave(f.Manager, draft.ID, input)

	if err != nil || replayed.Version != 1 || getDocument(f, draft.ID).Comment != "a colleague's edit" {
		t.Errorf("replay = version %d, %v; expected version 1 and no change", replayed.Version, err)
	}
}

func postReceipt(f *testrecords.Fixture) api.Document {
	draft := f.Save(f.BuildReceipt(testrecords.BuildLine(f.CreateItem("Salt", api.UnitKg), "1", "30")))
	posted, err := posting.Post(f.T.Context(), f.Pool, f.Manager, draft.ID, api.PostingRequest{})
	f.RequireNoError(err)
	return posted
}

func TestPostedDocumentCannotBeEdited(t *testing.T) {
	f := createFixture(t)

	_, err := editComment(f, postReceipt(f), "late")

	f.ExpectError(err, document.ErrInvalidState)
}

func TestPostedDocumentCannotBeDeleted(t *testing.T) {
	f := createFixture(t)

	err := document.Delete(t.Context(), f.Pool, f.Manager, postReceipt(f).ID, nil)

	f.ExpectError(err, document.ErrInvalidState)
}

func TestDraftIsReadOnlyWhileItsPostIsInProgress(t *testing.T) {
	f := createFixture(t)
	draft := f.Save(f.BuildReceipt())
	_, err := f.Pool.Exec(t.Context(), `UPDATE documents SET posting_status = 'unknown'`)
	f.RequireNoError(err)

	_, err = editComment(f, draft, "late")

	f.ExpectError(err, document.ErrPostingInProgress)
}

func TestReplayCannotRestoreADeletedDraft(t *testing.T) {
	f := createFixture(t)
	draft := f.Save(f.BuildReceipt())
	f.RequireNoError(document.Delete(t.Context(), f.Pool, f.Manager, draft.ID, &draft.Version))

	_, err := f.TrySave(f.Manager, draft.ID, f.BuildReceipt())

	f.ExpectError(err, document.ErrDeleted)
}

func TestRepeatedDeleteSucceeds(t *testing.T) {
	f := createFixture(t)
	draft := f.Save(f.BuildReceipt())
	f.RequireNoError(document.Delete(t.Context(), f.Pool, f.Manager, draft.ID, &draft.Version))

	f.RequireNoError(document.Delete(t.Context(), f.Pool, f.Manager, draft.ID, &draft.Version))
}

func TestStaleDeleteIsAConflict(t *testing.T) {
	f := createFixture(t)
	draft := f.Save(f.BuildReceipt())
	_, err := editComment(f, draft, "a colleague's edit")
	f.RequireNoError(err)

	f.ExpectError(document.Delete(t.Context(), f.Pool, f.Manager, draft.ID, &draft.Version), document.ErrVersionConflict)
}
