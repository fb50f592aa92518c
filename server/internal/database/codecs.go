package database

import (
	"encoding/binary"
	"errors"
	"slices"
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
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return uuidPlan{}
		}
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

// Encode never receives a nil pointer, which pgx encodes as NULL itself.
func (uuidPlan) Encode(value any, buffer []byte) ([]byte, error) {
	if id, isPointer := value.(*uuid.UUID); isPointer {
		return append(buffer, id[:]...), nil
	}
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
	if format == pgtype.BinaryFormatCode {
		plan := decimalScanPlan{general: c.NumericCodec.PlanScan(typeMap, oid, format, &pgxdecimal.Decimal{})}
		switch target.(type) {
		case *decimal.Decimal:
			return plan
		case *decimal.NullDecimal:
			return nullDecimalScanPlan{plan}
		}
	}
	return c.NumericCodec.PlanScan(typeMap, oid, format, target)
}

func (c numericCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case decimal.Decimal, *decimal.Decimal, decimal.NullDecimal:
		if format == pgtype.BinaryFormatCode {
			return decimalEncodePlan{general: c.NumericCodec.PlanEncode(typeMap, oid, format, pgxdecimal.Decimal{})}
		}
	}
	return c.NumericCodec.PlanEncode(typeMap, oid, format, value)
}

type nullDecimalScanPlan struct{ decimalScanPlan }

func (p nullDecimalScanPlan) Scan(source []byte, target any) error {
	result := target.(*decimal.NullDecimal)
	*result = decimal.NullDecimal{Valid: source != nil}
	if source == nil {
		return nil
	}
	return p.decimalScanPlan.Scan(source, &result.Decimal)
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
	// maxEncodedDigits decimal digits still fit an int64 after three more align them to base 10000.
	maxEncodedDigits = 15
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

// decimalEncodePlan is the counterpart of decimalScanPlan.
type decimalEncodePlan struct{ general pgtype.EncodePlan }

func (p decimalEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	var number decimal.Decimal
	switch value := value.(type) {
	case decimal.Decimal:
		number = value
	case *decimal.Decimal:
		number = *value
	case decimal.NullDecimal:
		if !value.Valid {
			return nil, nil
		}
		number = value.Decimal
	}
	scale := -int(number.Exponent())
	if number.NumDigits() > maxEncodedDigits || scale < 0 || scale > maxEncodedDigits {
		return p.general.Encode(pgxdecimal.Decimal(number), buffer)
	}

	coefficient, sign := number.CoefficientInt64(), numericPositive
	if coefficient < 0 {
		coefficient, sign = -coefficient, numericNegative
	}
	alignedScale := scale
	for ; alignedScale%4 != 0; alignedScale++ {
		coefficient *= 10
	}
	digits := make([]int, 0, maxInt64Digits+1)
	for ; coefficient > 0; coefficient /= 10000 {
		digits = append(digits, int(coefficient%10000))
	}
	for _, field := range []int{len(digits), len(digits) - 1 - alignedScale/4, sign, scale} {
		buffer = binary.BigEndian.AppendUint16(buffer, uint16(field))
	}
	for _, digit := range slices.Backward(digits) {
		buffer = binary.BigEndian.AppendUint16(buffer, uint16(digit))
	}
	return buffer, nil
}
