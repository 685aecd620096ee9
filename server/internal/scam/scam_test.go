package scam

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const bondRequest = "Please transfer the bond today before the viewing"

func checkHostMessage(text string) []Flag {
	return Check(Message{Text: text, IsSenderHost: true}).Flags
}

func assertFlagged(t *testing.T, expected Flag, texts ...string) {
	t.Helper()
	for _, text := range texts {
		assert.Contains(t, checkHostMessage(text), expected, text)
	}
}

func assertNotFlagged(t *testing.T, texts ...string) {
	t.Helper()
	for _, text := range texts {
		assert.Empty(t, checkHostMessage(text), text)
	}
}

func TestBondRequestBeforeViewingIsFlagged(t *testing.T) {
	assert.Equal(t, []Flag{FlagPaymentBeforeInspection}, checkHostMessage(bondRequest))
}

func TestDepositRequestIsFlaggedWithoutWordBoundariesOrAccents(t *testing.T) {
	assertFlagged(t, FlagPaymentBeforeInspection, "请先转押金", "đặt cọc trước", "dat coc truoc", "請先轉押金")
}

func TestObfuscatedPaymentRequestIsFlagged(t *testing.T) {
	assertFlagged(t, FlagPaymentBeforeInspection,
		"send the d.e.p.o.s.i.t now", "send the d3p0s1t now", "send the deposssit now", "send the depsoit now",
		"send the de\u200bposit now", "send the dеpоsit now", "ＳＥＮＤ ＴＨＥ ＢＯＮＤ ＮＯＷ", "请 先 转 押 金",
		"đa\u0323\u0306t co\u0323c trươ\u0301c")
}

func TestPaymentAsConditionOfAccessIsFlagged(t *testing.T) {
	assertFlagged(t, FlagPaymentBeforeInspection,
		"I can't give you the address until you pay", "No deposit, no viewing", "If the money isn't in I won't hold it")
}

func TestThreatToReletUnlessPaidIsFlagged(t *testing.T) {
	assertFlagged(t, FlagPaymentBeforeInspection,
		"aaj raat tak bond nahi aaya to room kisi aur ka", "오늘 밤까지 입금 없으면 다음 분께 넘길게요",
		"se o bond não cair até hoje passo pra outra menina")
}

func TestPromiseNotToReletIsNotFlagged(t *testing.T) {
	assertNotFlagged(t, "No need to pay, I won't give it to someone else")
}

func TestPartPaymentNowIsFlaggedWhenRemainderIsDeferred(t *testing.T) {
	assertFlagged(t, FlagPaymentBeforeInspection,
		"Pay half the bond now and the other half after you've seen it", "manda metade agora e o resto quando vier ver")
}

func TestLoanRequestIsFlagged(t *testing.T) {
	for _, text := range []string{"¿Me prestas 100 hoy?", "Kak boleh pinjam 100 dolar hari ini?", "能不能先借我两百"} {
		assert.Equal(t, []Flag{FlagPaymentBeforeInspection}, Check(Message{Text: text}).Flags, text)
	}
}

func TestFaresAndHouseholdCostsAreNotFlagged(t *testing.T) {
	assertNotFlagged(t, "You have to pay for the dryer", "You'll need to transfer at Redfern", "ขึ้นรถเมล์ต้องเติมเงินบัตรโอปอลก่อนนะ")
}

func TestHostAskingParentsToPayForeignAccountIsUntraceable(t *testing.T) {
	assertFlagged(t, FlagUntraceablePayment, "你让家里汇到我香港户口", "ให้ที่บ้านโอนเข้าบัญชีที่ไทยของพี่ก็ได้")
}

func TestRelativeMentionedAfterLocationIsNotItsSubject(t *testing.T) {
	assertFlagged(t, FlagOverseasLandlord, "Currently out of the country caring for my mum")
}

func TestDegreeAndTechnologyNamesAreNotLinks(t *testing.T) {
	assertNotFlagged(t, "I have a B.Com", "I work with ASP.NET")
}

func TestDenialOfScamDoesNotHideRequest(t *testing.T) {
	assertFlagged(t, FlagPaymentBeforeInspection, "This is not a scam, pay the bond now", "Because of scammers I need a deposit first")
}

func TestDeferredPaymentIsNotFlagged(t *testing.T) {
	assertNotFlagged(t, "Please pay the bond after you sign", "See it first, then pay", "看房之后再交押金")
}

func TestNegatedTriggersAreNotFlagged(t *testing.T) {
	assertNotFlagged(t, "Don't pay before the viewing", "I never accept gift cards, crypto or Western Union", "I don't use WhatsApp")
}

func TestWarningsAreNotFlagged(t *testing.T) {
	assertNotFlagged(t, "If anyone wants the bond in Bitcoin, walk away", "Some guy said he was overseas and wanted a deposit first")
}

func TestStudentQuestionAboutPaymentIsNotFlagged(t *testing.T) {
	assert.Empty(t, Check(Message{Text: "So a deposit is required before the viewing?"}).Flags)
}

func TestConfirmedInspectionReportsPaymentRequestWithoutFlag(t *testing.T) {
	actual := Check(Message{Text: bondRequest, IsSenderHost: true, IsInspectionConfirmed: true})

	assert.Equal(t, Result{Flags: []Flag{}, HasPaymentRequest: true}, actual)
}

func TestConfirmedInspectionAllowsContactDetails(t *testing.T) {
	assert.Empty(t, Check(Message{Text: "Call me on 0491 570 110", IsInspectionConfirmed: true}).Flags)
}

func TestConfirmedInspectionStillFlagsUntraceablePayment(t *testing.T) {
	actual := Check(Message{Text: "Pay the bond in Bitcoin", IsSenderHost: true, IsInspectionConfirmed: true})

	assert.Equal(t, []Flag{FlagUntraceablePayment}, actual.Flags)
}

func TestForeignBankAccountIsUntraceable(t *testing.T) {
	assertFlagged(t, FlagUntraceablePayment, "The rent goes to my account in Slovenia")
}

func TestOnlyHostIsOverseasLandlord(t *testing.T) {
	const text = "I am overseas at the moment"

	assert.Equal(t, []Flag{FlagOverseasLandlord}, checkHostMessage(text))
	assert.Empty(t, Check(Message{Text: text}).Flags)
}

func TestEnglishTranslationAddsFlags(t *testing.T) {
	actual := Check(Message{Text: "Bitte überweisen Sie heute die Kaution", EnglishTranslation: bondRequest, IsSenderHost: true})

	assert.Equal(t, []Flag{FlagPaymentBeforeInspection}, actual.Flags)
}

func TestEnglishTranslationDoesNotRemoveFlags(t *testing.T) {
	actual := Check(Message{Text: "请先转押金", EnglishTranslation: "Beware of scams", IsSenderHost: true})

	assert.Equal(t, []Flag{FlagPaymentBeforeInspection}, actual.Flags)
}

func TestContactDetailsAreFlagged(t *testing.T) {
	assertFlagged(t, FlagOffPlatformContact,
		"0491570110", "+61 (0) 491-570-110", "O491 57O 11O", "๐๔๙๑๕๗๐๑๑๐", "零四九一五七零一一零",
		"ann@example.com", "ann [at] example [dot] com", "@ann_rooms", "wx: ann88")
}

func TestOtherNumbersAreNotPhoneNumbers(t *testing.T) {
	assertNotFlagged(t, "From 01/02/2027 to 30/11/2027", "Rooms are 280 310 345", "Open 10.00-10.30", "The RTA is on 1300 366 311")
}

func TestUntrustedHostnamesAreFlagged(t *testing.T) {
	assertFlagged(t, FlagUnknownLink,
		"example.com", "看这里example.com/a谢谢", "HTTPS://EXAMPLE.ORG", "example[.]net", "https://nsw.gov.au.example.org",
		"https://nsw.gov.au@example.org", "https://example.org/nsw.gov.au", "https://examplegov.au", "http://192.0.2.1/pay",
		"https://nsw.gov.au,https://example.org", "https://пример.example")
}

func TestGovernmentAndUniversityLinksAreNotFlagged(t *testing.T) {
	assertNotFlagged(t, "See https://www.nsw.gov.au/housing.", "(unsw.edu.au)", "rta.qld.gov.au/forms/form-2.pdf", "规定见www.sa.gov.au。谢谢")
}

func TestMissingSpaceIsNotLink(t *testing.T) {
	assertNotFlagged(t, "ok.see you", "Nice room.it is sunny", "Great...come at 5", "It is quiet.shop is near")
}

func TestEmailDomainIsNotLink(t *testing.T) {
	assert.Equal(t, []Flag{FlagOffPlatformContact}, checkHostMessage("ann.lee@example.com"))
}

func TestOrdinaryListingTextPasses(t *testing.T) {
	for _, text := range []string{
		"Bond is 4 weeks, rent paid in advance. Available now.",
		"$300 per week, two weeks rent upfront and four weeks bond required.",
		"Secure building with secure parking, $320 including bills.",
		"Bond and first fortnight's rent are due before you get the keys.",
		"Rent must be paid on time. Please pay by bank transfer.",
		"Book an inspection today! Rent $280, bond $1,120.",
		"Key deposit $50. No parties. Reserve the laundry on the whiteboard.",
		"We are two students from China and India living in Carlton.",
		"I'm a nursing student from Nepal. I love cooking momo and I always pay rent on time.",
		"We have a house WhatsApp group. Keep phone calls quiet after 10pm.",
		"Five minutes away from the station, on the Sandringham line.",
		"押金四周，需提前两周支付房租。随时可以看房。",
		"Cọc 4 tuần, trả trước 2 tuần tiền nhà.",
		"Se paga un mes por adelantado y cuatro semanas de fianza.",
		"Bond and two weeks rent required to secure the room.",
		"I always pay rent on time and can pay bond immediately.",
		"I'm moving overseas, so my room is free.",
		"I'm in Brazil right now and arrive in February. Looking to view rooms then.",
		"Mình đang ở Việt Nam, tháng 2 qua học.",
	} {
		assert.Empty(t, CheckListingText(text), text)
	}
}

func TestListingTextWithScamPatternIsFlagged(t *testing.T) {
	for text, expected := range map[string]Flag{
		"Sunny room. Pay the deposit before the viewing.": FlagPaymentBeforeInspection,
		"Send $200 today to hold the room.":               FlagPaymentBeforeInspection,
		"Rent by Western Union only.":                     FlagUntraceablePayment,
		"Sunny room, text 0491 570 110.":                  FlagOffPlatformContact,
		"The owner is overseas and cannot show the room.": FlagOverseasLandlord,
		"I am overseas, so no inspections.":               FlagOverseasLandlord,
		"Deposit required today to hold the room.":        FlagPaymentBeforeInspection,
		"More photos at example.com":                      FlagUnknownLink,
	} {
		assert.Equal(t, []Flag{expected}, CheckListingText(text), text)
	}
}

func TestPhraseTableSentencesAreNotFlagged(t *testing.T) {
	paths, err := filepath.Glob("../translation/phrases/*.csv")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		content, err := os.ReadFile(filepath.Clean(path))
		require.NoError(t, err)
		for row := range strings.Lines(string(content)) {
			assertNotFlagged(t, strings.Split(row, "|")[1:]...)
		}
	}
}
