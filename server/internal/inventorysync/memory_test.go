package inventorysync_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"os"
	"os/exec"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/dev/simulator/iiko"
	"zapas/internal/connection"
	"zapas/internal/database"
	"zapas/internal/inventorysync"
	"zapas/internal/testassert"
)

const (
	largeItemCount     = 5000
	largeMovementCount = 200_000
	largeLineCount     = 50
	maxResidentMB      = 300
	// syncDatabaseVariable makes the test binary sync that database's facility and exit.
	syncDatabaseVariable = "ZAPAS_SYNC_DATABASE_URL"
)

func TestMain(m *testing.M) {
	databaseURL := os.Getenv(syncDatabaseVariable)
	if databaseURL == "" {
		os.Exit(m.Run())
	}
	if err := syncOnlyFacility(databaseURL); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func syncOnlyFacility(databaseURL string) error {
	ctx := context.Background()
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	connections, err := connection.NewService(pool, encryptionKey, loopbackOnly)
	if err != nil {
		return err
	}
	var facilityID uuid.UUID
	if err := pool.QueryRow(ctx, `SELECT id FROM facilities`).Scan(&facilityID); err != nil {
		return err
	}
	if err := (inventorysync.Service{Pool: pool, Connections: connections}).Sync(ctx, facilityID); err != nil {
		return err
	}
	// The rusage of a child starts from its parent's peak, so the child reports its own. This needs Linux.
	status, err := os.ReadFile("/proc/self/status")
	fmt.Print(string(status))
	return err
}

// BenchmarkFirstSync syncs in a child process, so that the simulator's memory does not count. It
// then backdates a document to the first week, which makes the next sync read and replay everything.
func BenchmarkFirstSync(b *testing.B) {
	for range b.N {
		f := createUnsyncedFixture(b, iiko.Options{})
		f.simulator.Change(addLargeHistory)

		measureSync(b, f, "first")
		testassert.ExpectEqual(b, "movements", f.queryText(`SELECT count(*) FROM movements WHERE kind <> 'snapshot'`), strconv.Itoa(largeMovementCount))
		measureSync(b, f, "next")
		f.simulator.Change(func(state *iiko.State) { state.Documents[0].Status = iiko.StatusNew })
		measureSync(b, f, "backdated")
	}
}

func measureSync(b *testing.B, f *fixture, name string) {
	child := exec.CommandContext(b.Context(), os.Args[0])
	child.Env, child.Stderr = append(os.Environ(), syncDatabaseVariable+"="+f.Pool.Config().ConnString()), os.Stderr
	start := time.Now()
	status, err := child.Output()
	f.RequireNoError(err)
	_, peakText, _ := strings.Cut(string(status), "VmHWM:")
	var residentKB float64
	_, err = fmt.Sscan(peakText, &residentKB)
	f.RequireNoError(err)
	residentMB := residentKB / 1024
	fmt.Printf("%s sync: %.0f MB at peak, %s\n", name, residentMB, time.Since(start).Round(time.Second))
	if residentMB > maxResidentMB {
		b.Errorf("peak memory of the %s sync = %.0f MB, expected at most %d", name, residentMB, maxResidentMB)
	}
}

// addLargeHistory spreads receipts and sales over 119 days, with opening stock of every item before them.
func addLargeHistory(state *iiko.State) {
	random := rand.New(rand.NewPCG(1, 0))
	opening := iiko.Document{ID: uuid.NewString(), Type: iiko.TypeInvoice, Status: iiko.StatusProcessed, Date: getPastTime(200), StoreTo: iiko.KitchenID}
	for index := len(state.Products); index < largeItemCount; index++ {
		state.Products = append(state.Products, iiko.Product{
			ID: uuid.NewString(), Name: fmt.Sprintf("Товар для проверки памяти %d", index), Unit: "кг", Barcode: strconv.Itoa(4600000000000 + index),
			Containers: []iiko.Container{{Name: "коробка", Count: decimal.NewFromInt(12)}},
		})
		opening.Lines = append(opening.Lines, iiko.Line{ProductID: state.Products[index].ID, Amount: decimal.NewFromInt(500), Sum: decimal.NewFromInt(50_000)})
	}

	const documentCount = largeMovementCount / largeLineCount
	start := getPastTime(119).Truncate(time.Second)
	for index := range documentCount {
		document := iiko.Document{
			ID: uuid.NewString(), Number: strconv.Itoa(index), Type: []string{iiko.TypeInvoice, iiko.TypeSales, iiko.TypeSales}[index%3],
			Status: iiko.StatusProcessed, Date: start.Add(time.Duration(index) * (119 * 24 * time.Hour / documentCount)).Truncate(time.Second),
			StoreFrom: iiko.KitchenID, StoreTo: iiko.KitchenID, SupplierID: iiko.FarmID,
		}
		for range largeLineCount {
			document.Lines = append(document.Lines, iiko.Line{
				ProductID: opening.Lines[random.IntN(len(opening.Lines))].ProductID,
				Amount:    decimal.New(1000+random.Int64N(9000), -3), Sum: decimal.New(10_000+random.Int64N(90_000), -2),
			})
		}
		state.Documents = append(state.Documents, document)
	}
	state.Documents = append(state.Documents, opening)
}
