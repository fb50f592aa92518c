package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/signing"
	"zapas/dev/simulator/supplierxml"
	markingsimulator "zapas/dev/simulator/trueapi"
	"zapas/internal/edi"
)

func init() {
	registerStep(step{name: "edi_inbox", order: 51, run: seedEDIInbox})
}

// inboxEntry is a demo document and what has been done with it.
type inboxEntry struct {
	supplierxml.Document
	dayOffset int
	// signedWith is the certificate id of an attempt to sign.
	signedWith      string
	rejectionReason string
	isRevoked       bool
}

func listInboxEntries(translate func(english, russian string) string) []inboxEntry {
	farm := supplierxml.Party{Name: translate("Northern Farm LLC", "ООО «Северная ферма»"), TaxID: "0099010012"}
	greens := supplierxml.Party{Name: translate("Green Row LLC", "ООО «Зелёный ряд»"), TaxID: "0099010020"}
	fish := supplierxml.Party{Name: translate("Harbour Fish LLC", "ООО «Рыбная гавань»"), TaxID: "0099010037"}
	pantry := supplierxml.Party{Name: translate("City Pantry LLC", "ООО «Городская бакалея»"), TaxID: "0099010051"}
	water := supplierxml.Party{Name: translate("Spring Water JSC", "АО «Родниковая вода»"), TaxID: "0099010069"}
	line := func(english, russian, unitName, qty, amount string, vatRate int64, markCodes ...string) supplierxml.Line {
		return supplierxml.Line{
			Name: translate(english, russian), UnitName: unitName, VATRate: vatRate, MarkCodes: markCodes,
			Qty: decimal.RequireFromString(qty), Amount: decimal.RequireFromString(amount),
		}
	}
	document := func(supplier supplierxml.Party, number string, lines ...supplierxml.Line) supplierxml.Document {
		return supplierxml.Document{Supplier: supplier, Number: number, Lines: lines}
	}

	waterCodes := append(supplierxml.CreateUnitCodes("04600990100696", "5", 47),
		supplierxml.CreateUnitCodes("04600990100696", markingsimulator.RetiredSerialPrefix, 1)...)
	prepayment := document(pantry, "A-311", line("Prepayment for groceries", "Предоплата за бакалею", "шт", "1", "15000", 22))
	prepayment.Function = "СЧФ"
	revision := document(greens, "902", line("Potatoes", "Картофель", "кг", "60", "2880", 10))
	revision.RevisionNumber = 1
	fishWaybill := document(fish, "T-412", line("Chilled fish", "Рыба охлаждённая", "", "48", "0", 0))
	fishWaybill.IsWaybill = true
	farmWaybill := document(farm, "T-77", line("Dairy products", "Молочная продукция", "", "96", "0", 0))
	farmWaybill.IsWaybill, farmWaybill.TransferNumber = true, "4480"

	return []inboxEntry{
		{dayOffset: -5, isRevoked: true, Document: document(pantry, "7902", line("Rice", "Рис", "кг", "50", "7250", 10))},
		{dayOffset: -4, Document: prepayment},
		{
			dayOffset: -3, rejectionReason: translate("The price differs from the contract", "Цена не совпадает с договором"),
			Document: document(greens, "902", line("Potatoes", "Картофель", "кг", "60", "3900", 10)),
		},
		{dayOffset: -3, signedWith: demoCertificateID, Document: revision},
		{dayOffset: -2, signedWith: demoCertificateID, Document: fishWaybill},
		{dayOffset: -1, signedWith: signing.ExpiredCertificateID, Document: document(fish, "1207",
			line("Halibut fillet", "Палтус филе", "кг", "18", "22500", 10),
			line("Salmon fillet", "Лосось филе", "кг", "21", "39690", 10),
			line("Cod fillet", "Треска филе", "кг", "11.5", "10925", 10))},
		{dayOffset: -1, signedWith: demoCertificateID, Document: document(water, "20331",
			line("Still water 0.5", "Вода негазированная 0,5", "шт", "48", "2160", 22, waterCodes...),
			line("Sparkling water 0.5", "Вода газированная 0,5", "шт", "90", "4320", 22, "02046009901006893790"))},
		{Document: farmWaybill},
		{Document: document(greens, "918",
			line("Tomatoes", "Томаты", "кг", "18.5", "7825.50", 10),
			line("Cucumbers", "Огурцы", "кг", "11", "2310", 10),
			line("Tomatoes, cherry, on the vine", "Томаты черри на ветке", "кг", "5", "2805", 10))},
		{Document: document(farm, "4480",
			line("Milk 3.2%", "Молоко 3,2%", "л", "24", "2136", 10, supplierxml.CreateUnitCodes("04600990100122", "5", 24)...),
			line("Whipping cream 33% Selected", "Сливки для взбивания 33% Отборные", "л", "36", "14400", 10),
			line("Butter", "Масло сливочное", "кг", "25", "22500", 10),
			line("Sour cream", "Сметана", "кг", "30", "9174", 10))},
	}
}

// seedEDIInbox needs the step edi_connections.
func seedEDIInbox(ctx context.Context, environment Environment, facility Facility) error {
	box := operatorSimulator.OpenBox(facility.ID.String())
	for _, entry := range listInboxEntries(facility.Translate) {
		entry.Date = time.Now().In(facility.Manager.TimeZone).AddDate(0, 0, entry.dayOffset)
		entry.Buyer = supplierxml.Party{Name: facility.Translate("Riverside Restaurants LLC", "ООО «Рестораны на набережной»"), TaxID: "0099020014"}
		key := box.Deliver(entry.Encode())
		if entry.isRevoked {
			box.Revoke(key)
		}
		if entry.signedWith == "" && entry.rejectionReason == "" {
			continue
		}
		if err := refreshInbox(ctx, environment, facility); err != nil {
			return err
		}
		var id uuid.UUID
		if err := environment.Pool.QueryRow(ctx, `SELECT id FROM edi_documents WHERE facility_id = $1 AND message_id = $2`, facility.ID, key.MessageID).Scan(&id); err != nil {
			return fmt.Errorf("find delivered document %s: %w", entry.Number, err)
		}
		if err := answerEntry(ctx, environment, facility, id, entry); err != nil {
			return err
		}
	}
	if err := setCertificate(ctx, environment, facility, demoCertificateID); err != nil {
		return err
	}
	return refreshInbox(ctx, environment, facility)
}

func refreshInbox(ctx context.Context, environment Environment, facility Facility) error {
	if err := environment.EDI.SyncInbox(ctx, facility.ID); err != nil {
		return err
	}
	return environment.EDI.CheckMarkCodes(ctx, facility.ID)
}

func answerEntry(ctx context.Context, environment Environment, facility Facility, id uuid.UUID, entry inboxEntry) (err error) {
	if entry.rejectionReason != "" {
		_, err = edi.RequestRejection(ctx, environment.Pool, facility.Accountant, []uuid.UUID{id}, entry.rejectionReason)
	} else if err = setCertificate(ctx, environment, facility, entry.signedWith); err == nil {
		_, err = edi.RequestSigning(ctx, environment.Pool, facility.Accountant, []uuid.UUID{id})
	}
	if err != nil {
		return err
	}
	return environment.EDI.SendAnswers(ctx, facility.ID)
}

func setCertificate(ctx context.Context, environment Environment, facility Facility, certificateID string) error {
	account, err := environment.Connections.Load(ctx, facility.ID, api.ConnectionKindEdi)
	if err != nil || account.Settings[edi.SettingCertificateID] == certificateID {
		return err
	}
	account.Settings[edi.SettingCertificateID] = certificateID
	return environment.Connections.Save(ctx, facility.Manager, account)
}
