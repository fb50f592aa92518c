package database

import (
	"encoding/binary"
	"errors"
	"time"

	"github.com/google/uuid"
	pgxdecimal "github.com/jackc/pgx-shopspring-decimal"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/shopspring/decimal"
)

// registerCodecs transfers uuid.UUID and decimal.Decimal in the binary format. Without it, pgx
// converts each value through a string. Timestamps are read in UTC.
func registerCodecs(typeMap *pgtype.Map) {
	pgxdecimal.Register(typeMap)
	registerWithArray(typeMap, "uuid", pgtype.UUIDOID, pgtype.UUIDArrayOID, uuidCodec{})
	registerWithArray(typeMap, "numeric", pgtype.NumericOID, pgtype.NumericArrayOID, numericCodec{})
	registerWithArray(typeMap, "timestamptz", pgtype.TimestamptzOID, pgtype.TimestamptzArrayOID,
		&pgtype.TimestamptzCodec{ScanLocation: time.UTC})
}

func registerWithArray(typeMap *pgtype.Map, name string, oid, arrayOID uint32, codec pgtype.Codec) {
	element := &pgtype.Type{Name: name, OID: oid, Codec: codec}
	typeMap.RegisterType(element)
	typeMap.RegisterType(&pgtype.Type{Name: "_" + name, OID: arrayOID, Codec: &pgtype.ArrayCodec{ElementType: element}})
}

type uuidCodec struct{ pgtype.UUIDCodec }

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, ok := value.(uuid.UUID); ok && format == pgtype.BinaryFormatCode {
		return uuidPlan{}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, ok := target.(*uuid.UUID); ok && format == pgtype.BinaryFormatCode {
		return uuidPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type uuidPlan struct{}

func (uuidPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan reads NULL as uuid.Nil.
func (uuidPlan) Scan(source []byte, target any) error {
	id := target.(*uuid.UUID)
	if source == nil {
		*id = uuid.Nil
		return nil
	}
	return id.UnmarshalBinary(source)
}

type numericCodec struct{ pgxdecimal.NumericCodec }

func (c numericCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, ok := target.(*decimal.Decimal); ok && format == pgtype.BinaryFormatCode {
		return decimalScanPlan{general: c.NumericCodec.PlanScan(typeMap, oid, format, &pgxdecimal.Decimal{})}
	}
	return c.NumericCodec.PlanScan(typeMap, oid, format, target)
}

// decimalScanPlan reads a value that fits an int64 without big.Int arithmetic, and passes any
// other value to the general plan.
type decimalScanPlan struct{ general pgtype.ScanPlan }

// The binary numeric format is four int16 fields (digit count, weight of the first digit, sign,
// display scale) followed by base-10000 digits.
const (
	numericHeaderSize = 8
	numericPositive   = 0x0000
	numericNegative   = 0x4000
	maxInt64Digits    = 4
)

func (p decimalScanPlan) Scan(source []byte, target any) error {
	if source == nil {
		return errors.New("cannot scan NULL into *decimal.Decimal")
	}
	result := target.(*decimal.Decimal)
	digits := source[numericHeaderSize:]
	digitCount := len(digits) / 2
	weight := int(int16(binary.BigEndian.Uint16(source[2:])))
	sign := binary.BigEndian.Uint16(source[4:])
	scale := int(binary.BigEndian.Uint16(source[6:]))
	decimalDigitCount := 4*(weight+1) + scale
	if digitCount > maxInt64Digits || decimalDigitCount > 18 || (sign != numericPositive && sign != numericNegative) {
		return p.general.Scan(source, (*pgxdecimal.Decimal)(result))
	}

	var coefficient int64
	for index := range digitCount {
		coefficient = coefficient*10000 + int64(binary.BigEndian.Uint16(digits[2*index:]))
	}
	// Values of one column share an exponent, so that adding them needs no rescaling.
	exponent := 4 * (weight + 1 - digitCount)
	for ; exponent > -scale; exponent-- {
		coefficient *= 10
	}
	for ; exponent < -scale; exponent++ {
		coefficient /= 10
	}
	if sign == numericNegative {
		coefficient = -coefficient
	}
	*result = decimal.New(coefficient, int32(exponent))
	return nil
}
