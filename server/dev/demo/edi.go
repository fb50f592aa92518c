package demo

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	diadocsimulator "zapas/dev/simulator/diadoc"
	markingsimulator "zapas/dev/simulator/trueapi"
	"zapas/internal/connection"
	"zapas/internal/connector/diadoc"
	"zapas/internal/edi"
)

const demoCertificateID = "director"

// operatorSimulator has one box per facility, whose id is the facility's.
var operatorSimulator = diadocsimulator.New()

func init() {
	registerStep(step{name: "edi_connections", order: 50, runsOnEveryStart: true, run: connectEDISimulators})
}

func connectEDISimulators(ctx context.Context, environment Environment, facility Facility) error {
	box := operatorSimulator.OpenBox(facility.ID.String())
	if err := restoreBox(ctx, environment, facility, box); err != nil {
		return err
	}
	account := box.DescribeConnection(environment.ServeSimulator(operatorSimulator), demoCertificateID)
	if err := environment.Connections.Save(ctx, facility.Manager, account); err != nil {
		return err
	}
	return environment.Connections.Save(ctx, facility.Manager, connection.Connection{
		Kind:     api.ConnectionKindMarking,
		URL:      environment.ServeSimulator(markingsimulator.New()),
		Settings: map[string]string{edi.SettingCertificateID: demoCertificateID},
	})
}

// restoreBox refills the in-memory box after a restart, so that the inbox's documents can still be signed.
func restoreBox(ctx context.Context, environment Environment, facility Facility, box *diadocsimulator.Box) error {
	statuses := map[api.EdiSignature]string{api.EdiSignatureSigned: diadoc.StatusSigned, api.EdiSignatureRejected: diadoc.StatusRejected}
	var key diadoc.DocumentKey
	var form api.EdiForm
	var signature api.EdiSignature
	rows, _ := environment.Pool.Query(ctx, `
		WITH reset AS (DELETE FROM edi_feeds WHERE facility_id = $1)
		SELECT message_id, entity_id, form, signature FROM edi_documents WHERE facility_id = $1 AND message_id IS NOT NULL`, facility.ID)
	_, err := pgx.ForEachRow(rows, []any{&key.MessageID, &key.EntityID, &form, &signature}, func() error {
		box.Restore(key, form, statuses[signature])
		return nil
	})
	if err != nil {
		return fmt.Errorf("restore operator box: %w", err)
	}
	return nil
}
