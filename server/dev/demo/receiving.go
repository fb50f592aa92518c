package demo

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/paper"
	taxsimulator "zapas/dev/simulator/taxservice"
	"zapas/internal/attachment"
	"zapas/internal/fiscal"
	"zapas/internal/jobs"
	"zapas/internal/photobill"
)

func init() {
	registerStep(step{name: "tax_service", order: 60, runsOnEveryStart: true, run: connectTaxSimulator})
	registerStep(step{name: "cash_receipts", order: 61, run: seedCashReceipts})
	registerStep(step{name: "photo_bill", order: 62, run: seedPhotoBill})
}

func connectTaxSimulator(ctx context.Context, environment Environment, facility Facility) error {
	return environment.Connections.Save(ctx, facility.Manager, taxsimulator.DescribeConnection(environment.ServeSimulator(taxsimulator.New())))
}

// seedCashReceipts adds two purchases, a repeat of the first, and one that the tax service fails to return.
func seedCashReceipts(ctx context.Context, environment Environment, facility Facility) error {
	day := time.Now().In(facility.Manager.TimeZone).AddDate(0, 0, -1).Format("20060102")
	for _, details := range []string{"0742&s=612.00&i=877&fp=555", "0930&s=1250.50&i=4321&fp=123456789", "1615&s=622.00&i=118&fp=987654321", "0930&s=1250.50&i=4321&fp=123456789"} {
		err := pgx.BeginFunc(ctx, environment.Pool, func(tx pgx.Tx) error {
			_, err := fiscal.Add(ctx, tx, facility.Merchandiser, uuid.New(), fmt.Sprintf("fn=9999078900001234&t=%sT%s", day, details))
			return err
		})
		if err != nil {
			return err
		}
	}
	return fiscal.Fetcher{Pool: environment.Pool, Connections: environment.Connections}.FetchDue(ctx, facility.ID)
}

// seedPhotoBill queues a bill with one line to map and one price above the history's.
func seedPhotoBill(ctx context.Context, environment Environment, facility Facility) error {
	buildLine := func(english, russian, unit, qty string, price int64) paper.Line {
		return paper.Line{
			Name: facility.Translate(english, russian), Article: strconv.FormatInt(1000+price, 10), Unit: unit,
			Qty: decimal.RequireFromString(qty), Price: decimal.NewFromInt(price), VATRate: 10,
		}
	}
	pdf := paper.RenderPDF(paper.Waybill{
		Form: paper.FormPlain, SupplierName: `ООО "Северная ферма"`, SupplierTaxID: "0099010012",
		Number: "4471", Date: time.Now().In(facility.Manager.TimeZone),
		Lines: []paper.Line{
			buildLine("Tomatoes", "Томаты", "кг", "5", 423),
			buildLine("Milk 3.2%", "Молоко 3,2%", "л", "24", 89),
			buildLine("Whipping cream 33% UHT", "Сливки питьевые 33% ультрапаст.", "л", "12", 390),
			buildLine("Mozzarella", "Моцарелла", "кг", "8.4", 790),
		},
	})
	file, err := environment.Attachments.Save(ctx, facility.Merchandiser, attachment.Upload{
		ID: uuid.New(), Section: api.SectionPhotoBill, FileName: "4471.pdf", Content: pdf,
	})
	if err != nil {
		return err
	}
	bill, err := photobill.Save(ctx, environment.Pool, facility.Merchandiser, uuid.New(), []uuid.UUID{file.ID})
	if err == nil {
		environment.Jobs.Enqueue(ctx, jobs.RunScans, bill.ID)
	}
	return err
}
