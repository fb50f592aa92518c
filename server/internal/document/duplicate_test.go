package document_test

import (
	"testing"

	"zapas/api"
	"zapas/internal/testassert"
	"zapas/internal/testrecords"
)

func saveDelivery(f *testrecords.Fixture, supplierName, number string) api.Document {
	input := f.BuildReceipt()
	input.SupplierID, input.Number = new(f.CreateSupplier(supplierName).ID), number
	return f.Save(input)
}

func TestOtherSpellingOfANumberIsADuplicate(t *testing.T) {
	f := createFixture(t)
	first := saveDelivery(f, "Northern Farm", "№ А-58")

	second := saveDelivery(f, "Northern Farm", "a – 58")

	testassert.ExpectEqual(t, "saved duplicate_of_id", second.DuplicateOfID, &first.ID)
	testassert.ExpectEqual(t, "stored duplicate_of_id", getDocument(f, second.ID).DuplicateOfID, &first.ID)
}

func TestEarlierDraftIsNotTheDuplicate(t *testing.T) {
	f := createFixture(t)
	first := saveDelivery(f, "Northern Farm", "А-58")

	saveDelivery(f, "Northern Farm", "А-58")

	testassert.ExpectEqual(t, "duplicate_of_id", getDocument(f, first.ID).DuplicateOfID, nil)
}

func TestOtherSuppliersNumberIsNotADuplicate(t *testing.T) {
	f := createFixture(t)
	saveDelivery(f, "Northern Farm", "А-58")

	testassert.ExpectEqual(t, "duplicate_of_id", saveDelivery(f, "Green Row", "А-58").DuplicateOfID, nil)
}

func TestDeliveriesWithoutANumberAreNotDuplicates(t *testing.T) {
	f := createFixture(t)
	saveDelivery(f, "Northern Farm", "б/н")

	testassert.ExpectEqual(t, "duplicate_of_id", saveDelivery(f, "Northern Farm", "Б/Н").DuplicateOfID, nil)
}
