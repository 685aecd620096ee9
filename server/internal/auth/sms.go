package auth

import (
	"cmp"
	"context"
	"fmt"
	"net/netip"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// Each text fits one 70-character Unicode SMS segment.
var codeSMSFormats = map[model.Language]string{
	"en": "%s is your Verandah code. Never share it.",
	"zh": "%s 是你的 Verandah 验证码。请勿告诉他人。",
	"hi": "%s आपका Verandah कोड है। इसे किसी को न बताएं।",
	"ne": "%s तपाईंको Verandah कोड हो। यो कसैलाई नदिनुहोस्।",
	"es": "%s es tu código de Verandah. No lo compartas.",
	"vi": "%s là mã Verandah của bạn. Đừng chia sẻ mã này.",
	"ko": "Verandah 인증번호는 %s 입니다. 타인에게 알려주지 마세요.",
	"pt": "%s é seu código do Verandah. Não o compartilhe.",
	"th": "%s คือรหัส Verandah ของคุณ อย่าบอกรหัสนี้กับใคร",
	"id": "%s adalah kode Verandah Anda. Jangan bagikan.",
}

// SendPhoneCode issues a code for subject, whose Recipient is an E.164 phone, and sends it by SMS.
func (s *Service) SendPhoneCode(ctx context.Context, subject CodeSubject, language model.Language, clientIP netip.Addr) error {
	return s.IssueCode(ctx, subject, clientIP, func(code string) error {
		text := fmt.Sprintf(codeSMSFormats[cmp.Or(language, model.LanguageEnglish)], code)
		if err := s.SMSSender.SendSMS(ctx, subject.Recipient, text); err != nil {
			return apperror.SMSUnavailable.Errorf("the SMS gateway did not accept the message").WithCause(err)
		}
		return nil
	})
}
