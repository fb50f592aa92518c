components:
  schemas:
    Role:
      type: string
      enum: [manager, merchandiser, accountant]
    Section:
      type: string
      enum:
        - photo_bill
        - cash_receipts
        - direct_note
        - stocktake
        - edi
        - warehouse_documents
        - assistant
        - analytics
        - barcode_links
        - catalog
