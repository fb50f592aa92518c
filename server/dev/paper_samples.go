package main

import (
	"net/http"

	"zapas/dev/paper"
)

// handleWaybillPhoto serves a photo of paper.CreateThreeLineWaybill.
func handleWaybillPhoto(w http.ResponseWriter, r *http.Request) {
	photo, err := paper.CreateThreeLinePhoto(r.Context())
	writeFile(w, photo, err)
}

// handleReceiptsPDF serves a PDF with a cash receipt for each "payload" parameter.
func handleReceiptsPDF(w http.ResponseWriter, r *http.Request) {
	pdf, err := paper.RenderReceiptsPDF(r.URL.Query()["payload"])
	writeFile(w, pdf, err)
}

func writeFile(w http.ResponseWriter, content []byte, err error) {
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	_, _ = w.Write(content) // A failure means that the client is gone.
}
