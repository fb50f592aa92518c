package reliability

import (
	"errors"
	"flag"
	"net/http"
	"runtime"
	"slices"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/cluster"
	"zapas/internal/testassert"
)

// maxRefusalMemory bounds the peak resident size, in bytes, of a process that refuses an input.
const maxRefusalMemory = 300e6

// maxPartSize keeps a workbook just under the limit on its expanded size.
const maxPartSize = 127 * megabyte

var concurrencyFlag = flag.Int("concurrency", 2, "number of copies of each request past a limit that are sent at once")

type requestLimitCase struct {
	name, method, path string
	createBody         func(t *testing.T) any
	expectedCode       string
}

func listRequestLimitCases(storeID uuid.UUID) []requestLimitCase {
	const post, put = http.MethodPost, http.MethodPut
	const ediPath = "/edi-inbox/import?file_name=file"
	salesPath := "/imports/sales?is_preview=true&store_id=" + storeID.String()
	documentPath := "/documents/" + uuid.NewString()
	createDocument := func(line object, lineCount int) any {
		return object{"type": "receipt", "date": "2026-01-01", "lines": slices.Repeat([]object{line}, lineCount)}
	}
	return []requestLimitCase{
		{"upload of 25 MB and a byte", put, formatUploadPath(uuid.New(), api.SectionPhotoBill), func(*testing.T) any {
			return make([]byte, 25*megabyte+1)
		}, "file_too_large"},
		{"JSON of over 4 MB", put, documentPath, func(*testing.T) any {
			return object{"comment": strings.Repeat("a", 4*megabyte)}
		}, "request_too_large"},
		{"JSON of 600,000 objects", put, documentPath, func(*testing.T) any {
			return createDocument(object{"": 0}, 4*megabyte/7-100)
		}, "request_too_large"},
		{"document of 2,001 lines", put, documentPath, func(*testing.T) any {
			return createDocument(object{"id": uuid.New(), "qty": "1"}, 2001)
		}, "too_many_lines"},
		{"signing 201 documents", post, "/edi-inbox/sign", func(*testing.T) any {
			return object{"ids": make([]uuid.UUID, 201)}
		}, "edi_selection_too_large"},
		{"confirming 201 cash receipts", post, "/cash-purchases", func(*testing.T) any {
			return object{"receipts": make([]api.CashReceiptSelection, 201)}
		}, "cash_receipt_selection_too_large"},
		{"assistant message of 4,001 characters", post, "/assistant/messages", func(*testing.T) any {
			return object{"text": strings.Repeat("я", 4001)}
		}, "validation_failed"},

		{"csv of 100,001 rows", post, salesPath, func(*testing.T) any {
			return []byte("Date;Dish;Qty;Revenue\n" + strings.Repeat("2026-01-01;Soup;1;100\n", 100_001))
		}, "too_many_rows"},
		{"csv of one row of 5 million cells", post, salesPath, func(*testing.T) any {
			return fillText("", "a;", "\n", 10_000_000)
		}, "spreadsheet_unreadable"},
		{"xlsx of 100,100 rows", post, salesPath, func(t *testing.T) any {
			return createWorkbook(t, sheetPath, []byte("<worksheet><sheetData>"+strings.Repeat("<row><c><v>1</v></c></row>", 100_100)+"</sheetData></worksheet>"))
		}, "too_many_rows"},
		{"xlsx that expands to 129 MB", post, salesPath, func(t *testing.T) any {
			return createWorkbook(t, sheetPath, make([]byte, 129*megabyte))
		}, "spreadsheet_too_large"},
		{"xlsx of one endless row", post, salesPath, func(t *testing.T) any {
			return createWorkbook(t, sheetPath, fillText("<worksheet><sheetData><row>", "<c><v>1</v></c>", "</row></sheetData></worksheet>", maxPartSize))
		}, "too_many_cells"},
		{"xlsx of endless nesting", post, salesPath, func(t *testing.T) any {
			return createWorkbook(t, sheetPath, fillText("<worksheet><sheetData>", "<a>", "", maxPartSize))
		}, "too_many_cells"},
		{"xlsx of empty shared strings", post, salesPath, func(t *testing.T) any {
			return createWorkbook(t, "xl/sharedStrings.xml", fillText("<sst>", "<si/>", "</sst>", maxPartSize))
		}, "too_many_cells"},
		{"xlsx of empty styles", post, salesPath, func(t *testing.T) any {
			return createWorkbook(t, "xl/styles.xml", fillText("<styleSheet><cellXfs>", "<xf/>", "</cellXfs></styleSheet>", maxPartSize))
		}, "too_many_cells"},

		{"XML of 2,001 lines", post, ediPath, func(*testing.T) any {
			lines := "<ТаблСчФакт>" + strings.Repeat("<СведТов/>", 2001) + "</ТаблСчФакт>"
			return createTransferXML(lines, len(lines)+1000)
		}, "edi_too_many_lines"},
		{"XML of endless nesting", post, ediPath, func(*testing.T) any { return createTransferXML("<a>", 25*megabyte) }, "edi_malformed"},
		{"XML of empty sellers", post, ediPath, func(*testing.T) any {
			return createTransferXML("<СвСчФакт>"+strings.Repeat("<СвПрод/>", 1000)+"</СвСчФакт>", 25*megabyte)
		}, "edi_malformed"},
		{"XML of endless attributes", post, ediPath, func(*testing.T) any { return fillText("<Файл", ` a=""`, "/>", 25*megabyte) }, "edi_malformed"},
		{"ZIP that expands to 101 MB", post, ediPath, func(t *testing.T) any {
			return createArchive(t, nil, make([]byte, 101*megabyte), "1.xml")
		}, "edi_archive_too_large"},
		{"ZIP that expands to 125 MB in five files", post, ediPath, func(t *testing.T) any {
			return createArchive(t, nil, make([]byte, 25*megabyte), "1.xml", "2.xml", "3.xml", "4.xml", "5.xml")
		}, "edi_archive_too_large"},
	}
}

// The subtests share one cluster, because building and starting it takes most of the time.
func TestInputPastALimitIsRefusedWithinMemoryCap(t *testing.T) {
	if runtime.GOOS != "linux" {
		t.Skip("the peak memory of a process is read from /proc")
	}
	t.Parallel()
	c := startCluster(t)
	facility := createFacility(t, c)
	phone, err := c.SignIn(t.Context(), facility.Manager)
	testassert.RequireNoError(t, err)
	// Without a worker, a refusal cannot have waited in a queue.
	testassert.RequireNoError(t, c.Worker.Stop(syscall.SIGKILL))

	for _, test := range listRequestLimitCases(facility.KitchenID) {
		t.Run(test.name, func(t *testing.T) {
			body := test.createBody(t)
			restartProcess(t, c.API)

			var requests sync.WaitGroup
			for range *concurrencyFlag {
				requests.Go(func() {
					err := phone.Send(t.Context(), test.method, test.path, body, nil)
					if refusal, ok := errors.AsType[*cluster.StatusError](err); !ok || refusal.Code != test.expectedCode {
						t.Errorf("error = %v, expected code %s", err, test.expectedCode)
					}
				})
			}
			requests.Wait()

			expectMemoryWithinCap(t, c.API)
		})
	}

	for _, test := range []struct {
		name, expectedCode string
		content            []byte
	}{
		{"PDF of 51 pages", "too_many_pages", createReceiptsPDF(t, 51)},
		{"PNG of 60.1 megapixels", "image_too_large", createBlankPNG(t, 10_000, 6010)},
		{"PDF with an image of 400 megapixels", "image_too_large", createImagePDF(t, 20_000, 20_000)},
	} {
		t.Run(test.name, func(t *testing.T) {
			restartProcess(t, c.API)

			bill := submitBill(t, phone, test.content)

			if bill.Error == nil || bill.Error.Code != test.expectedCode {
				t.Errorf("error = %v, expected code %s", bill.Error, test.expectedCode)
			}
			expectMemoryWithinCap(t, c.API)
		})
	}
}

// restartProcess resets the peak memory and the CPU time.
func restartProcess(t *testing.T, process *cluster.Process) {
	testassert.RequireNoError(t, errors.Join(process.Stop(syscall.SIGKILL), process.Start(t.Context())))
}

func expectMemoryWithinCap(t *testing.T, process *cluster.Process) {
	t.Helper()
	memory, memoryError := process.ReadPeakMemory()
	cpuTime, cpuError := process.ReadCPUTime()
	testassert.RequireNoError(t, errors.Join(memoryError, cpuError))
	t.Logf("peak memory %d MB, CPU time %s with the start of the process", memory/1e6, cpuTime)
	if memory > maxRefusalMemory {
		t.Errorf("peak memory = %d bytes, expected at most %d", memory, int(maxRefusalMemory))
	}
}

func submitBill(t *testing.T, phone *cluster.Phone, content []byte) (bill api.PhotoBill) {
	id := uuid.New()
	testassert.RequireNoError(t, phone.Send(t.Context(), http.MethodPut, formatUploadPath(id, api.SectionPhotoBill), content, nil))
	testassert.RequireNoError(t, phone.Send(t.Context(), http.MethodPut, "/photo-bills/"+id.String(), api.PhotoBillInput{AttachmentIds: []uuid.UUID{id}}, &bill))
	return bill
}
